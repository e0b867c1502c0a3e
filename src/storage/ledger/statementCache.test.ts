import { expect, test, vi } from 'vitest';
import { createCachingConnection, MAX_IDLE_STATEMENT_COUNT } from './statementCache';

/** Each statement returns the parameters of its latest execution, as one cursor would. */
function openConnection() {
  const openSources = new Set<string>();
  const prepareAsync = vi.fn(async (source: string) => {
    let boundParameters: unknown[] = [];
    openSources.add(source);
    return {
      async executeForRawResultAsync(parameters: unknown[]) {
        if (source === 'invalid') throw new Error('constraint failed');
        boundParameters = parameters;
        return { getAllAsync: async () => [boundParameters] };
      },
      finalizeAsync: async () => openSources.delete(source),
    };
  });
  const connection = createCachingConnection({ prepareAsync, closeAsync: vi.fn() });
  return { ...connection, prepareAsync, openSources };
}

test('a repeated query is prepared once', async () => {
  const { runQuery, prepareAsync } = openConnection();

  await runQuery('select ?', [1]);
  await runQuery('select ?', [2]);

  expect(prepareAsync).toHaveBeenCalledOnce();
});

test('concurrent runs of one query each get their own rows', async () => {
  const { runQuery } = openConnection();
  await runQuery('select ?', [0]);

  const results = await Promise.all([runQuery('select ?', [1]), runQuery('select ?', [2])]);

  expect(results).toEqual([[[1]], [[2]]]);
});

test('the least recently used statement is finalised at the limit', async () => {
  const { runQuery, openSources } = openConnection();

  for (let index = 0; index < MAX_IDLE_STATEMENT_COUNT; index++) {
    await runQuery('commit', []);
    await runQuery(`select ${index}`, []);
  }

  expect([...openSources].slice(0, 2)).toEqual(['commit', 'select 1']);
});

test('a failed statement is finalised', async () => {
  const { runQuery, openSources } = openConnection();

  await expect(runQuery('invalid', [])).rejects.toThrow('constraint failed');

  expect(openSources.size).toBe(0);
});

test('closing finalises every statement', async () => {
  const { runQuery, close, openSources } = openConnection();
  await runQuery('select 1', []);

  await close();

  expect(openSources.size).toBe(0);
});
