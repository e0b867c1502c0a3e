import type { SyncRequest } from '@domain/contracts/ledger';

/** Each version of a record has a unique note, which identifies it on the wire and in storage. */
export interface VersionedRecord {
  id: string;
  note: string | null;
  deleted: boolean;
}

export interface SavedVersion {
  phoneIndex: number;
  /** What the user entered. */
  fields: { id?: string; note: string };
  /** The version that the user was editing. */
  replacedNote?: string | null;
}

/** The changes reported as saved, and an independent check of the outcome of each change. */
export class SavedChangeLog {
  private readonly attempts = new Map<string, SavedVersion>();
  private readonly confirmed: SavedVersion[] = [];
  private readonly attemptedDeletionIds = new Set<string>();
  private readonly confirmedDeletionIds = new Set<string>();
  /** A version's `updatedAt` as sent, or the time of its first arrival if that was earlier. */
  private readonly effectiveTimesMs = new Map<string | null, number>();
  private readonly resolvedNotes = new Set<string | null>();

  async recordSave(version: SavedVersion, save: () => Promise<unknown>): Promise<void> {
    this.attempts.set(version.fields.note, version);
    await save();
    this.confirmed.push(version);
  }

  async recordDeletion<Result>(id: string, deleteRecord: () => Promise<Result>): Promise<Result> {
    this.attemptedDeletionIds.add(id);
    const result = await deleteRecord();
    this.confirmedDeletionIds.add(id);
    return result;
  }

  /** The user acted on this version while it was under "Needs attention". */
  recordResolution(note: string | null): void {
    this.resolvedNotes.add(note);
  }

  recordArrival(request: SyncRequest, nowMs: number): void {
    const rows = [...request.customers, ...request.entries];
    for (const row of rows as (VersionedRecord & { updatedAt: string })[]) {
      if (row.deleted || this.effectiveTimesMs.has(row.note)) continue;
      this.effectiveTimesMs.set(row.note, Math.min(Date.parse(row.updatedAt), nowMs));
    }
  }

  /** The saved changes that were not applied, superseded, or left under "Needs attention". */
  listLostChanges(serverRecords: VersionedRecord[], rejectedNotes: (string | null)[]): unknown[] {
    const findRecord = ({ fields }: SavedVersion) =>
      serverRecords.find(({ id, note }) => id === fields.id || note === fields.note);

    const hasValidOutcome = (version: SavedVersion): boolean => {
      const { note } = version.fields;
      if (rejectedNotes.includes(note) || this.resolvedNotes.has(note)) return true;
      const record = findRecord(version);
      if (record && this.isAppliedOrSuperseded(version, record)) return true;
      return [...this.attempts.values()].some(
        (edit) =>
          edit.replacedNote === note &&
          edit.phoneIndex === version.phoneIndex &&
          hasValidOutcome(edit)
      );
    };

    return [
      ...this.confirmed.filter((version) => !hasValidOutcome(version)),
      ...serverRecords.filter(({ id, deleted }) => this.confirmedDeletionIds.has(id) && !deleted),
    ];
  }

  private isAppliedOrSuperseded(version: SavedVersion, record: VersionedRecord): boolean {
    if (record.deleted) return this.attemptedDeletionIds.has(record.id);
    if (record.note === version.fields.note) {
      return Object.entries(version.fields).every(
        ([key, value]) => Reflect.get(record, key) === value
      );
    }
    if (this.listAncestorNotes(version).includes(record.note)) return false;
    const winnerTimeMs = this.effectiveTimesMs.get(record.note) ?? -Infinity;
    return winnerTimeMs >= (this.effectiveTimesMs.get(version.fields.note) ?? Infinity);
  }

  private listAncestorNotes({ replacedNote }: SavedVersion): (string | null)[] {
    const replaced = replacedNote && this.attempts.get(replacedNote);
    return replaced ? [replacedNote, ...this.listAncestorNotes(replaced)] : [];
  }
}
