import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import Database from 'libsql';
import { expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS } from '@/storage/ledger/migrations';
import { SimulatedPhone } from '@test/support/ledger/SimulatedPhone';

/** A phone whose replica has the first schema, one customer and an incomplete resend. */
function createPhoneWithFirstSchema() {
  const phone = new SimulatedPhone({ userId: randomUUID() });
  onTestFinished(() => phone.dispose());
  const database = new Database(phone.replicaPath);
  database.exec(`
    ${MIGRATIONS[0].join(';')};
    insert into customers (id, name, updated_at, name_key, search_key, sound_keys, balance)
    values ('${randomUUID()}', 'মনির', 1000, 'মনির', 'মনির', ' mnir ', 700);
    update sync_state set cursor = 'end', resend_position = '{"sourceIndex":0,"afterId":""}';
    pragma user_version = 1`);
  database.close();
  return phone;
}

test('a migrated replica keeps its totals', async () => {
  const phone = createPhoneWithFirstSchema();

  await phone.restart();

  expect(await phone.ledger.getTotals()).toMatchObject({
    receivable: 700,
    hasDownloadedCustomers: true,
  });
});

test('a migration recomputes the search keys', async () => {
  const phone = createPhoneWithFirstSchema();

  await phone.restart();

  const { items } = await phone.ledger.listCustomers({ search: 'munir', limit: 1 });
  expect(items).toMatchObject([{ name: 'মনির', updatedAt: new Date(1000).toISOString() }]);
});

test('sign-out keeps a replica with an incomplete resend before it is migrated', async () => {
  const phone = createPhoneWithFirstSchema();

  await phone.signOut();

  expect(existsSync(phone.replicaPath)).toBe(true);
});
