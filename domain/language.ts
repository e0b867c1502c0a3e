export const LANGUAGES = ['en', 'bn'] as const;

export type Language = (typeof LANGUAGES)[number];
