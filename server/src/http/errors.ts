import { PROTOCOL_HEADER, type ServerFault } from '@point-sale/core/sync/api';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from 'fastify';
import { isDiskFull } from '../operating/disk';

export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly headers: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

class SignedOut extends HttpError {
  constructor(readonly lost: boolean) {
    super(401, 'This tablet is signed out. Sign in again.');
  }
}

export const signedOut = ({ lost = false } = {}) => new SignedOut(lost);

class NamedFault extends HttpError {
  constructor(
    readonly fault: ServerFault,
    statusCode: number,
    message: string,
  ) {
    super(statusCode, message);
  }
}

export const serverFaults: Record<ServerFault, () => NamedFault> = {
  serverFull: () => new NamedFault('serverFull', 507, "The server's disk is full. Free some space on it."),
  unknownTablet: () => new NamedFault('unknownTablet', 401, 'This server has no record of this tablet.'),
  logChanged: () => new NamedFault('logChanged', 409, 'The server has lost some of its records. Pull first.'),
};

export const aboutField = (field: string | undefined, message: string) =>
  field ? `${field}: ${message}` : message;

export function describeInvalid([issue]: FastifySchemaValidationError[], part: string) {
  const field = issue?.instancePath.slice(1).replaceAll('/', '.');
  return new Error(aboutField(field || part, issue?.message ?? 'That is not valid.'));
}

function messageOf(error: FastifyError, { routeOptions }: FastifyRequest): string {
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return `That is too large. This call takes at most ${routeOptions.bodyLimit} bytes.`;
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return 'This call does not take that Content-Type.';
    default:
      return error.message;
  }
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (isDiskFull(error)) request.log.error({ err: error }, 'the disk is full, so nothing can be saved');
  const named = isDiskFull(error) ? serverFaults.serverFull() : error;
  // On a 401, a tablet of version 0.1 would sign out, and could then never refill this server.
  if (named instanceof NamedFault && named.statusCode === 401 && request.headers[PROTOCOL_HEADER] === '1')
    return reply.code(426).send({ message: 'Update the app on this tablet to sync again.' });
  if (named instanceof NamedFault)
    return reply.code(named.statusCode).send({ message: named.message, fault: named.fault });
  if (named instanceof SignedOut && named.lost)
    return reply.code(401).send({ message: named.message, lost: true });

  const status = error.statusCode ?? 500;
  if (status >= 500) {
    request.log.error({ err: error }, 'call failed');
    return reply.code(status).send({ message: 'The server had a problem. Try again.' });
  }
  if (error instanceof HttpError) reply.headers(error.headers);
  // Hanging up on a client that is still sending would hide this answer from it.
  if (status === 413) reply.removeHeader('connection');
  return reply.code(status).send({ message: messageOf(error, request) });
}
