import { expect, test } from 'vitest';
import { DEFAULT_SELECTION, selectType, toHistoryFilter } from './historySelection';

const TODAY = '2028-03-03';

test('the default selection with a blank search is the empty filter', () => {
  expect(toHistoryFilter(DEFAULT_SELECTION, '  ', TODAY)).toStrictEqual({});
});

test.each([
  ['today', TODAY, TODAY],
  ['last7Days', '2028-02-26', TODAY],
  ['thisMonth', '2028-03-01', TODAY],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['custom', '2027-05-01', '2027-05-09'],
])('period %s runs from %s to %s', (period, from, to) => {
  const selection = {
    ...DEFAULT_SELECTION,
    period,
    customRange: { from: '2027-05-01', to: '2027-05-09' },
  };
  expect(toHistoryFilter(selection, '', TODAY)).toEqual({ from, to });
});

test('selecting account events clears the status', () => {
  const selection = selectType({ ...DEFAULT_SELECTION, status: 'pending' }, 'event');
  expect(toHistoryFilter(selection, '', TODAY)).toEqual({ type: ['event'] });
});
