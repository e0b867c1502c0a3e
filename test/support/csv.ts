import Papa from 'papaparse';

/** One object per row, keyed by column title. */
export function parseCsv(text: string) {
  const { data, errors } = Papa.parse<Record<string, string>>(text, {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  });
  if (errors.length > 0) throw new Error(`Malformed CSV: ${JSON.stringify(errors)}`);
  return data;
}

export async function joinChunks(chunks: AsyncIterable<{ text: string }>) {
  let text = '';
  for await (const chunk of chunks) text += chunk.text;
  return text;
}

/** Sums a column of taka as a spreadsheet would, and returns poisha. Text in it gives NaN. */
export function sumColumn(rows: Record<string, string>[], title: string) {
  return rows.reduce((sum, row) => sum + Math.round(Number(row[title]) * 100), 0);
}
