import type { collect as english } from '../en/collect';

export const collect: typeof english = {};
