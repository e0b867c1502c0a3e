import { type CalendarDate, toDhakaDate } from '@domain/dates';

export interface DatedItem {
  id: string;
  at: string;
}

export interface DayRow<Item> {
  item: Item;
  date: CalendarDate;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** `items` must be sorted by time. Days are Dhaka's. */
export function groupByDay<Item extends DatedItem>(items: readonly Item[]): DayRow<Item>[] {
  const datedItems = items.map((item) => ({ item, date: toDhakaDate(item.at) }));
  return datedItems.map(({ item, date }, index) => ({
    item,
    date,
    isFirstOfDay: datedItems[index - 1]?.date !== date,
    isLastOfDay: datedItems[index + 1]?.date !== date,
  }));
}
