import type { ErrorDetails, ErrorResponse } from '@domain/contracts/common';
import { ERROR_STATUSES, type ServerErrorCode } from '@domain/errors/errorCodes';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ServerEnv } from '../dependencies';

/** An expected rejection. Throwing it rolls back the transaction and sends its code to the client. */
export class RequestError extends Error {
  override readonly name = 'RequestError';

  constructor(
    readonly code: ServerErrorCode,
    message: string,
    readonly details?: ErrorDetails
  ) {
    super(message);
  }
}

export function sendError(context: Context, { code, message, details }: RequestError): Response {
  const body: ErrorResponse = { error: { code, message, details } };
  return context.json(body, ERROR_STATUSES[code]);
}

export function handleError(error: Error, context: Context<ServerEnv>): Response {
  if (error instanceof RequestError) return sendError(context, error);
  // Hono's validators throw this for malformed JSON and for an unsupported content type.
  if (error instanceof HTTPException && error.status < 500) {
    return sendError(context, new RequestError('invalid_request', error.message));
  }
  context.var.dependencies.logger.error({ err: error }, 'Unhandled request error');
  return sendError(context, new RequestError('internal_error', 'Internal server error'));
}
