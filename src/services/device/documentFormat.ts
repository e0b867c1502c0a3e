/** A4 at 72 points per inch. */
export const PDF_PAGE_SIZE_PT = { width: 595, height: 842 };

/** iOS takes page margins as a print option; Android and browsers read the `@page` rule. */
export const PDF_MARGIN_PT = 36;

// File systems allow 255 bytes, and a code point takes up to 4 in UTF-8.
const MAX_STEM_CODE_POINTS = 60;

/** File names may include a customer's name, which can hold path separators or URI syntax. */
export function sanitizeFileName(fileName: string): string {
  const extensionIndex = fileName.lastIndexOf('.');
  const stem = fileName.slice(0, extensionIndex).replace(/[^\p{L}\p{M}\p{N}_]+/gu, '-');
  return Array.from(stem).slice(0, MAX_STEM_CODE_POINTS).join('') + fileName.slice(extensionIndex);
}
