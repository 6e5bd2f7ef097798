import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '@/server/http/refusal';

// PostgreSQL's codes for lost connections, shutdowns, exhausted resources and deadlocks, then Node's.
const DATABASE_DOWN_CODE =
  /^(08|57P|53|40P01|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH|EAI_AGAIN)/;
// pg gives these no code.
const DATABASE_DOWN_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

function describeSize(bytes: number): string {
  const kb = bytes / 1024;
  return kb < 1024 ? `${Math.round(kb)} KB` : `${Math.round(kb / 1024)} MB`;
}

function describeInvalid({ validation = [], message }: FastifyError): string {
  const [first] = validation;
  if (!first?.message) return message;
  // Our own messages are whole sentences. Those from zod need the field's name to make sense.
  if (/[.?]$/.test(first.message)) return first.message;
  return `${first.instancePath.slice(1).replaceAll('/', '.') || 'The request'}: ${first.message}.`;
}

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return new Refusal(400, 'invalid', describeInvalid(error));
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new Refusal(
      413,
      'too_large',
      `That is too large. The limit is ${describeSize(request.routeOptions.bodyLimit)}.`,
    );
  }
  if (status < 500) {
    return new Refusal(status, 'unreadable', `The request could not be read. ${error.message}`);
  }
  return refusalForFault(error);
}

function isDatabaseDown(error: Error): boolean {
  return (
    ('code' in error && DATABASE_DOWN_CODE.test(String(error.code))) ||
    DATABASE_DOWN_MESSAGE.test(error.message)
  );
}

/** What to tell a person about anything that a route or a socket event threw. */
export function refusalForFault(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof Error && isDatabaseDown(error)) {
    return new Refusal(503, 'unavailable', 'Evenkeel is briefly unavailable. Please try again.');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Please try again.');
}

/** An error's message and detail can quote the row that caused it, so neither is ever logged. */
export function loggable(error: unknown): object {
  if (!(error instanceof Error)) return { name: typeof error };
  const frames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return { name: error.name, code: 'code' in error ? error.code : undefined, frames };
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message } = refusalFor(error, request);
  if (status >= 500) {
    request.log.error(
      { route: request.routeOptions.url, fault: loggable(error) },
      'request failed',
    );
  }
  reply.status(status).type('application/json').send({ code, message });
}
