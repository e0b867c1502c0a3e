/** Several screens of rows, so that the next read finishes before a fling reaches unloaded rows. */
const ROWS_PER_PAGE = 40;

export interface RowRange {
  offset: number;
  limit: number;
}

export function getPageIndex(rowIndex: number): number {
  return Math.floor(Math.max(rowIndex, 0) / ROWS_PER_PAGE);
}

/** The page at `pageIndex` and one page on each side of it. */
export function getWindowRange(pageIndex: number): RowRange {
  const offset = Math.max(pageIndex - 1, 0) * ROWS_PER_PAGE;
  return { offset, limit: (pageIndex + 2) * ROWS_PER_PAGE - offset };
}

/** Keeps each item at its index in the entire list, so moving the window moves no row on screen. */
export function padWindow<Item>(items: Item[], offset: number): (Item | null)[] {
  return [...new Array<null>(offset).fill(null), ...items];
}
