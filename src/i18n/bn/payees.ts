import type { payees as english } from '../en/payees';

export const payees: typeof english = {};
