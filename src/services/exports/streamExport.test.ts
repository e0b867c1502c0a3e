import { expect, test } from 'vitest';
import { streamExport } from './streamExport';

const ROW_TEXT = `${'x'.repeat(3999)}\n`;

async function* generateChunks(rowCount: number) {
  for (let index = 0; index < rowCount; index++) yield { text: ROW_TEXT, recordCount: 1 };
}

test('writes every row in bounded chunks, and reports the count with each', async () => {
  const progressCounts: number[] = [];
  const options = {
    signal: new AbortController().signal,
    onProgress: (count: number) => progressCounts.push(count),
  };

  const chunks = [];
  for await (const chunk of streamExport(generateChunks(100), options)) chunks.push(chunk);

  expect(chunks.join('')).toBe(ROW_TEXT.repeat(100));
  expect(progressCounts).toEqual([33, 66, 99, 100]);
});

test('throws after an abort, instead of ending the file early', async () => {
  const controller = new AbortController();
  const stream = streamExport(generateChunks(100), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await stream.next();

  await expect(stream.next()).rejects.toThrow('aborted');
});
