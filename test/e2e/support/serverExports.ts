export { seedGeneratedLedger } from '@dev/server/ledger/generatedLedger';
export { seedDemoAccount } from '@dev/server/seedDemoAccount';
export { startTestServer } from '@test/support/testServer';
