import { expect, test } from 'vitest';
import { streamExport } from './streamExport';

const ROW = `${'x'.repeat(3999)}\n`;

async function* generateChunks(rowCount: number) {
  for (let index = 0; index < rowCount; index++) yield { text: ROW, recordCount: 1 };
}

test('writes every row in bounded pieces, and reports the count with each', async () => {
  const counts: number[] = [];
  const options = {
    signal: new AbortController().signal,
    onProgress: (count: number) => counts.push(count),
  };

  const pieces = [];
  for await (const piece of streamExport(generateChunks(100), options)) pieces.push(piece);

  expect(pieces.join('')).toBe(ROW.repeat(100));
  expect(counts).toEqual([33, 66, 99, 100]);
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
