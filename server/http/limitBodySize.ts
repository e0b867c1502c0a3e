import { MAX_REQUEST_BODY_BYTES } from '@domain/contracts/common';
import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';
import { RequestError } from './errors';

function createTooLargeError(): RequestError {
  return new RequestError('payload_too_large', `Body exceeds ${MAX_REQUEST_BODY_BYTES} bytes`);
}

const limitChunkedBody = bodyLimit({
  maxSize: MAX_REQUEST_BODY_BYTES,
  onError: (context) => {
    // The rest of the body stays unread, so the connection cannot serve another request.
    context.header('Connection', 'close');
    throw createTooLargeError();
  },
});

/**
 * Hono's `bodyLimit` wraps every body in a web stream. That is slower, and after an early rejection
 * the unread stream blocks the connection, so it is used only when the length is not declared.
 */
export const limitBodySize = createMiddleware((context, next) => {
  if (context.req.header('Transfer-Encoding')) return limitChunkedBody(context, next);
  const bodyLength = Number(context.req.header('Content-Length') ?? 0);
  if (bodyLength > MAX_REQUEST_BODY_BYTES) throw createTooLargeError();
  return next();
});
