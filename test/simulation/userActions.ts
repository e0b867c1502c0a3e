import type { SeededRandom } from '@dev/server/seededRandom';
import { ENTRY_TYPES } from '@domain/contracts/ledger';
import { addDays } from '@domain/dates';
import { toPoisha } from '@domain/money';
import type { Ledger } from '@/services/ledger/openLedger';
import { entries } from '@/storage/ledger/tables';
import type { SavedChangeLog, SavedVersion } from './SavedChangeLog';

export interface UserContext {
  ledger: Ledger;
  phoneIndex: number;
  random: SeededRandom;
  log: SavedChangeLog;
  /** The id that the engine created most recently. */
  getLastCreatedId: () => string;
}

type UserAction = (context: UserContext) => Promise<void>;

const createNote = ({ random }: UserContext) => `version ${random.nextId()}`;

async function pickCustomer({ ledger, random }: UserContext) {
  const { items } = await ledger.listCustomers({ limit: 100 });
  return items.length > 0 ? random.pickItem(items) : null;
}

/** Picks among few entries, so that phones often edit the same one. */
async function pickEntry({ ledger, random }: UserContext) {
  const rows = await ledger.runQuery((executor) =>
    executor.select().from(entries).orderBy(entries.id).limit(3)
  );
  return rows.length > 0 ? random.pickItem(rows) : null;
}

function generateEntryFields(context: UserContext, customerId: string) {
  const { random, ledger } = context;
  return {
    customerId,
    type: random.pickItem(ENTRY_TYPES),
    amount: toPoisha(random.generateInteger(1, 500_000)),
    date: addDays(ledger.getToday(), -random.generateInteger(0, 5)),
    note: createNote(context),
  };
}

/** A write to a record replaces that record's change under "Needs attention". */
function recordResolution({ ledger, log }: UserContext, id: string): void {
  const rejected = ledger.getStatus().rejectedChanges.find(({ record }) => record.id === id);
  if (rejected) log.recordResolution(rejected.record.note);
}

async function saveCustomer(context: UserContext, id: string, replacedNote?: string | null) {
  const { ledger, log, phoneIndex, random } = context;
  const fields = {
    id,
    name: `Customer ${random.generateInteger(1, 99)}`,
    note: createNote(context),
  };
  await log.recordSave({ phoneIndex, fields, replacedNote }, () => ledger.saveCustomer(fields));
}

const addCustomer: UserAction = (context) => saveCustomer(context, context.random.nextId());

const editCustomer: UserAction = async (context) => {
  const customer = await pickCustomer(context);
  if (customer) await saveCustomer(context, customer.id, customer.note);
};

const deleteCustomer: UserAction = async (context) => {
  const customer = await pickCustomer(context);
  if (!customer) return;
  const { id, balance } = customer;
  await context.log.recordDeletion(id, () => context.ledger.deleteCustomer(id, balance));
};

const addEntry: UserAction = async (context) => {
  const { ledger, log, phoneIndex, random } = context;
  const customer = await pickCustomer(context);
  if (!customer) return addCustomer(context);
  const fields = { id: random.nextId(), ...generateEntryFields(context, customer.id) };
  await log.recordSave({ phoneIndex, fields }, () => ledger.saveEntry(fields));
};

const editEntry: UserAction = async (context) => {
  const { ledger, log, phoneIndex } = context;
  const entry = await pickEntry(context);
  if (!entry) return addEntry(context);
  const fields = { id: entry.id, ...generateEntryFields(context, entry.customerId) };
  recordResolution(context, entry.id);
  await log.recordSave({ phoneIndex, fields, replacedNote: entry.note }, () =>
    ledger.saveEntry(fields)
  );
};

const deleteEntry: UserAction = async (context) => {
  const { ledger, log, phoneIndex, random } = context;
  const entry = await pickEntry(context);
  if (!entry) return;
  const deletion = await log.recordDeletion(entry.id, () => ledger.deleteEntry(entry.id));
  if (random.nextBoolean(0.7)) return;

  const replacement = { ...deletion.replacement, note: createNote(context) };
  const { createdAt, updatedAt, ...fields } = replacement;
  await log.recordSave({ phoneIndex, fields }, () => ledger.undoEntryDeletion({ replacement }));
};

const moveRejectedEntry: UserAction = async (context) => {
  const { ledger, log, phoneIndex } = context;
  const rejected = ledger.getStatus().rejectedChanges.find(({ kind }) => kind === 'entry');
  const customer = await pickCustomer(context);
  if (!rejected || !customer || ledger.getStatus().isRestoring) return;

  const { id } = rejected.record;
  const keepsId = (await ledger.findEntry(id)) !== null;
  const corrections = generateEntryFields(context, customer.id);
  const version: SavedVersion = { phoneIndex, fields: { ...corrections } };
  recordResolution(context, id);
  await log.recordSave(version, () => ledger.resubmitRejectedEntry(id, corrections));
  version.fields.id = keepsId ? id : context.getLastCreatedId();
};

const ACTION_WEIGHTS: [UserAction, number][] = [
  [addCustomer, 2],
  [editCustomer, 3],
  [deleteCustomer, 1],
  [addEntry, 6],
  [editEntry, 8],
  [deleteEntry, 2],
  [moveRejectedEntry, 2],
];

export const USER_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array<UserAction>(weight).fill(action)
);
