import { useState } from 'react';

/** Keeps the last version of a deleted `record`, so that a sync cannot unmount the form for it. */
export function useLastKnownRecord<Value extends object>(record: Value | null | undefined) {
  const [lastKnownRecord, setLastKnownRecord] = useState(record);
  if (record && record !== lastKnownRecord) setLastKnownRecord(record);
  return lastKnownRecord;
}
