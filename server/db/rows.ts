/** For a statement that always returns a row, such as an insert with `returning`. */
export function getFirstRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected the statement to return a row');
  return row;
}
