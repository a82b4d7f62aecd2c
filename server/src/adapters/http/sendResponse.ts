import type { ServerResponse } from 'node:http';
import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '@sameway/contracts';
import type { Logger } from '../../ports/Logger';
import { toErrorBody } from '../protocol/toErrorBody';

const API_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'Strict-Transport-Security': 'max-age=31536000; includeSubDomains',
  'X-Content-Type-Options': 'nosniff',
};

export const sendJson = (response: ServerResponse, status: number, json: string): void => {
  const headers = {
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': Buffer.byteLength(json),
    ...API_HEADERS,
  };
  response.writeHead(status, headers).end(json);
};

export const sendNoContent = (response: ServerResponse): void => {
  response.writeHead(204, API_HEADERS).end();
};

/** Express and its body parsers report an unreadable request as an error with a 4xx `status`. */
const convertExpressError = (error: unknown): unknown => {
  if (!(error instanceof Error && 'status' in error && Number(error.status) < 500)) return error;
  if ('limit' in error)
    return new ApiError('payload_too_large', `The body exceeds ${Number(error.limit)} bytes`);
  return new ApiError('invalid_request', `The request is malformed: ${error.message}`);
};

export const sendError = (
  response: ServerResponse,
  error: unknown,
  operation: string,
  logger: Logger,
): void => {
  const body = toErrorBody(convertExpressError(error), operation, logger);
  const status = HTTP_STATUS_BY_ERROR_CODE[body.code];
  if (body.code === 'unauthenticated') response.setHeader('WWW-Authenticate', 'Bearer');
  if (status === 429 || status === 503) response.setHeader('Retry-After', body.retryAfterSeconds ?? 1);
  sendJson(response, status, JSON.stringify({ error: body }));
};
