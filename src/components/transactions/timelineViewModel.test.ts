import { expect, test } from 'vitest';
import { buildTransaction } from '@test/support/buildTransaction';
import { buildTimelineSteps } from './timelineViewModel';

/** The statuses are a day apart, from 1 March. */
function getStepNames(statuses, fields = {}) {
  const timeline = statuses.map((status, index) => ({
    status,
    at: `2026-03-0${index + 1}T00:00:00Z`,
  }));
  const transaction = buildTransaction({ timeline, status: statuses.at(-1), ...fields });
  return buildTimelineSteps(transaction).map(({ name }) => name);
}

test('a pending payment ends with the awaitingConfirmation step', () => {
  expect(getStepNames(['initiated', 'pending'])).toEqual([
    'initiated',
    'pending',
    'awaitingConfirmation',
  ]);
});

test('a top-up has no debit step', () => {
  expect(getStepNames(['initiated', 'pending', 'success'], { kind: 'topup' })).toEqual([
    'initiated',
    'topupPending',
    'topupSuccess',
  ]);
});

test('the hand-over to support is placed by its time', () => {
  const sentToSupportAt = '2026-03-02T12:00:00Z';
  expect(getStepNames(['initiated', 'pending', 'refunded'], { sentToSupportAt })).toEqual([
    'initiated',
    'pending',
    'withSupport',
    'refunded',
  ]);
});
