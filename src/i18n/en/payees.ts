export const payees = {};
