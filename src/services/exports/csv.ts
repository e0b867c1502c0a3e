import Papa from 'papaparse';
import { getTranslator } from '@/i18n/i18n';
import type { statements } from '@/i18n/en/statements';
import type { Language } from '@domain/language';
import { type Poisha, formatDecimalTaka } from '@domain/money';

const LINE_END = '\r\n';

/** A spreadsheet evaluates a cell that starts with one of these, or with its fullwidth form. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

/**
 * Text that a spreadsheet would convert to a number or a date, losing leading zeros and digits
 * past the 15th.
 */
const NUMBER_LIKE_TEXT = /^\d[\d.,:/%eE +-]*$/;

/** The hyphen already keeps `01712-345678` as text. */
const FORMATTED_MOBILE_NUMBER = /^01\d{3}-\d{6}$/;

/**
 * A string stays text in a spreadsheet, and `Poisha` becomes a number of taka. `literal` is for a
 * date, time or count that the spreadsheet should parse, and never for users' text.
 */
export type CsvCell = string | Poisha | { literal: string | number | null } | null;

export type CsvColumn = keyof typeof statements.export.columns;

// Papa Parse's `escapeFormulae` is not used, since it would also turn `-12.50` into text.
function escapeText(text: string): string {
  const isNumberLike = NUMBER_LIKE_TEXT.test(text) && !FORMATTED_MOBILE_NUMBER.test(text);
  return isNumberLike || FORMULA_START.test(text) ? `'${text}` : text;
}

function formatCell(cell: CsvCell | undefined) {
  if (typeof cell === 'string') return escapeText(cell);
  if (typeof cell === 'number') return formatDecimalTaka(cell);
  return cell?.literal;
}

/** Every cell is quoted, so that a semicolon or tab in a note cannot start a cell of its own. */
export function formatCsvRows<Column extends CsvColumn>(
  columns: readonly Column[],
  rows: Partial<Record<Column, CsvCell>>[]
): string {
  if (rows.length === 0) return '';
  const cells = rows.map((row) => columns.map((column) => formatCell(row[column])));
  return Papa.unparse(cells, { quotes: true, newline: LINE_END }) + LINE_END;
}

/** Excel reads a file as UTF-8 only if it starts with a byte order mark. */
export function formatCsvHeader(columns: readonly CsvColumn[], language: Language): string {
  const t = getTranslator(language);
  const titles = columns.map((column) => t(`statements.export.columns.${column}`));
  return Papa.BYTE_ORDER_MARK + Papa.unparse([titles]) + LINE_END;
}

export interface CsvChunk {
  text: string;
  /** The entries, customers or transactions in `text`, for a progress bar. */
  recordCount: number;
}
