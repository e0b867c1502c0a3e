import type { CsvChunk } from './csv';

/** Each write opens the file and each progress update renders, so small chunks are joined. */
const MIN_WRITE_LENGTH = 128 * 1024;

interface StreamOptions {
  signal: AbortSignal;
  onProgress: (exportedCount: number) => void;
}

/** Throws once `signal` is aborted, so that an incomplete file is never shared. */
export async function* streamExport(
  chunks: AsyncIterable<CsvChunk>,
  { signal, onProgress }: StreamOptions
): AsyncGenerator<string> {
  let buffer = '';
  let exportedCount = 0;
  for await (const { text, recordCount } of chunks) {
    if (signal.aborted) throw new Error('The export was aborted');
    buffer += text;
    exportedCount += recordCount;
    if (buffer.length >= MIN_WRITE_LENGTH) {
      onProgress(exportedCount);
      yield buffer;
      buffer = '';
    }
  }
  onProgress(exportedCount);
  yield buffer;
}
