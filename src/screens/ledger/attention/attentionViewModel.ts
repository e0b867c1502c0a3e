import type { RejectedChange } from '@/store/ledgerQueueSlice';

export type AttentionAction = 'fix' | 'move' | 'discard';

export function getCustomerId(change: RejectedChange): string {
  return change.kind === 'entry' ? change.record.customerId : change.record.id;
}

export function listAttentionActions({ kind, record }: RejectedChange): AttentionAction[] {
  // Saving a rejected deletion again would bring its record back.
  if (record.deleted) return ['discard'];
  return kind === 'entry' ? ['fix', 'move', 'discard'] : ['fix', 'discard'];
}
