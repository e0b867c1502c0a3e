export const PROVIDER_OUTCOMES = ['success', 'failed', 'pending', 'timeout'] as const;

export type ProviderOutcome = (typeof PROVIDER_OUTCOMES)[number];
