import type { RejectedChange } from '@/store/ledgerQueueSlice';

export type AttentionAction = 'fix' | 'move' | 'discard';

export function getCustomerId(change: RejectedChange): string {
  return change.kind === 'entry' ? change.record.customerId : change.record.id;
}

type Rejection = Pick<RejectedChange, 'kind' | 'code'> & { record: { deleted: boolean } };

export function listAttentionActions({ kind, code, record }: Rejection): AttentionAction[] {
  // Saving a rejected deletion again would bring its record back.
  if (record.deleted) return ['discard'];
  // Saving these again would charge the customer for a refunded sale, or for one sale twice.
  if (code === 'sale_refunded' || code === 'sale_already_booked') return ['discard'];
  return kind === 'entry' ? ['fix', 'move', 'discard'] : ['fix', 'discard'];
}
