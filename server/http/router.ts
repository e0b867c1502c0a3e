import { errorResponseSchema } from '@domain/contracts/common';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { z } from 'zod';
import type { ServerEnv } from '../dependencies';
import { RequestError } from './errors';

const MAX_REPORTED_ISSUE_COUNT = 5;

function formatIssues({ issues }: z.ZodError): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`)
    .join('; ');
}

/** A router that rejects a failed validation with `invalid_request`. */
export function createRouter() {
  return new OpenAPIHono<ServerEnv>({
    defaultHook: (result) => {
      if (!result.success) throw new RequestError('invalid_request', formatIssues(result.error));
    },
  });
}

/** Without `required`, zod-openapi skips validation when the request has no body. */
export function defineJsonBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { 'application/json': { schema } } };
}

export function defineJsonResponses<Schema extends z.ZodType>(schema: Schema) {
  return {
    200: { description: 'Success', content: { 'application/json': { schema } } },
    '4XX': {
      description: 'Rejection, identified by `error.code`',
      content: { 'application/json': { schema: errorResponseSchema } },
    },
  };
}
