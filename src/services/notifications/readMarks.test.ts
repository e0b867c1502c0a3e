import { expect, test } from 'vitest';
import { MAX_UNREAD_COUNT } from '@domain/contracts/notifications';
import { applyReadMarks, loadQueuedReadIds, reduceUnreadCount } from './readMarks';

const NOTIFICATION_PAGES = {
  pageParams: [null, 'cursor'],
  pages: [
    {
      unreadCount: 2,
      items: [
        { id: 'a', read: true },
        { id: 'b', read: false },
      ],
    },
    { unreadCount: 2, items: [{ id: 'c', read: false }] },
  ],
};

test('a mark on a later page lowers the count on the first', () => {
  expect(applyReadMarks(NOTIFICATION_PAGES, ['c']).pages).toMatchObject([
    { unreadCount: 1, items: [{ read: true }, { read: false }] },
    { items: [{ read: true }] },
  ]);
});

test('a mark that the list already has is not counted again', () => {
  expect(applyReadMarks(NOTIFICATION_PAGES, ['a'])).toEqual(NOTIFICATION_PAGES);
});

test.each([
  [3, 2, 1],
  [0, 1, 0],
  [MAX_UNREAD_COUNT, 1, MAX_UNREAD_COUNT],
])('%i unread with %i read leaves %i', (unreadCount, readCount, expectedCount) => {
  expect(reduceUnreadCount(unreadCount, readCount)).toBe(expectedCount);
});

test.each([null, '["trunc', '["not-an-id"]'])('the saved queue %s is empty', async (savedText) => {
  expect(await loadQueuedReadIds({ getItem: async () => savedText })).toEqual([]);
});
