import { expect, test } from 'vitest';
import { toPoisha } from '@domain/money';
import { parseCsv } from '@test/support/csv';
import { type CsvCell, formatCsvHeader, formatCsvRows } from './csv';

function exportCell(note: CsvCell) {
  const text =
    formatCsvHeader(['customer', 'note'], 'en') +
    formatCsvRows(['customer', 'note'], [{ customer: 'Rahim', note }]);
  return parseCsv(text)[0].Note;
}

test.each(['=1+1', '+A1', '-2+3', '@SUM(A1)', '\t=1+1', '=1+1\nsecond line', '＝1+1', '="0123"'])(
  'the formula %j is escaped as text',
  (text) => {
    expect(exportCell(text)).toBe(`'${text}`);
  }
);

test.each(['029661234', '1712345678901', '+441632960961', '1/2', '12E5', '2026-08', '1234 5678'])(
  'the text %j is not converted to a number or a date',
  (text) => {
    expect(exportCell(text)).toBe(`'${text}`);
  }
);

test.each(['চাল ৫ কেজি', '01712-345678', '2 kg "Miniket", oil\nand salt', '1"&A1&"'])(
  'the text %j is unchanged',
  (text) => {
    expect(exportCell(text)).toBe(text);
  }
);

test.each([
  [1_00_00_000_00, '10000000.00'],
  [-12_50, '-12.50'],
  [1, '0.01'],
  [0, '0.00'],
])('%i poisha is the number %s', (poisha, expected) => {
  expect(exportCell(toPoisha(poisha))).toBe(expected);
});
