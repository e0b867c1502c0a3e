import type { TestServer } from './testServer';

/** Every row of every table as `table: (values)`, limited to the rows that contain `text`. */
export async function dumpRows({ queryRows }: TestServer, text = ''): Promise<string[]> {
  const tables = await queryRows("select tablename from pg_tables where schemaname = 'public'");
  const selects = tables.map(
    ({ tablename }) =>
      `select '${tablename}: ' || record::text as line from "${tablename}" as record`
  );
  const rows = await queryRows(
    `select line from (${selects.join(' union all ')}) as lines where strpos(line, $1) > 0 order by line`,
    [text]
  );
  return rows.map(({ line }) => line);
}
