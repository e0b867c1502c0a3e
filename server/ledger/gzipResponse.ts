import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { accepts } from 'hono/accepts';
import { createMiddleware } from 'hono/factory';

const compressBytes = promisify(gzip);

const GZIP_OPTIONS = {
  // Random ids have only short matches. Skipping those gives level 6's size in 2/3 of its time.
  level: 4,
  strategy: constants.Z_FILTERED,
  // Holds a compressed restore page, which then takes one thread pool task instead of twelve.
  chunkSize: 256 * 1024,
};

/** Hono's `compress` is not used, because its `CompressionStream` takes no zlib options. */
export const gzipResponse = createMiddleware(async (context, next) => {
  await next();
  const encoding = accepts(context, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  if (encoding !== 'gzip') return;

  const body = await compressBytes(await context.res.arrayBuffer(), GZIP_OPTIONS);
  context.res = new Response(body, context.res);
  context.res.headers.set('Content-Encoding', 'gzip');
  context.res.headers.set('Content-Length', String(body.byteLength));
});
