export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextOffset: number | null;
}

/** `rows` were read with `limit + 1`: the extra row shows that another page follows. */
export function toPage<Item>(rows: Item[], offset: number, limit: number): Page<Item> {
  return { items: rows.slice(0, limit), nextOffset: rows.length > limit ? offset + limit : null };
}
