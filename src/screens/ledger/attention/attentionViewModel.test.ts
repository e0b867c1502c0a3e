import { expect, it } from 'vitest';
import { listAttentionActions } from './attentionViewModel';

it.each([
  ['entry', 'customer_deleted', ['fix', 'move', 'discard']],
  ['entry', 'sale_refunded', ['discard']],
  ['entry', 'sale_already_booked', ['discard']],
  ['customer', 'customer_limit', ['fix', 'discard']],
] as const)('offers a %s rejected with %s the actions %j', (kind, code, expectedActions) => {
  expect(listAttentionActions({ kind, code, record: { deleted: false } })).toEqual(expectedActions);
});

it('only offers to discard a rejected deletion', () => {
  const actions = listAttentionActions({
    kind: 'entry',
    code: 'future_date',
    record: { deleted: true },
  });

  expect(actions).toEqual(['discard']);
});
