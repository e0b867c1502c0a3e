import type { statements as english } from '../en/statements';

export const statements: typeof english = {};
