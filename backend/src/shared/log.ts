import { pino, type Logger } from 'pino';

/** A database error's other fields can quote a whole row, and rows hold members' text. */
function describeError(error: NodeJS.ErrnoException): object {
  return { type: error?.name, code: error?.code, message: error?.message, stack: error?.stack };
}

export function openLog(level: string): Logger {
  return pino({ level, serializers: { err: describeError }, timestamp: pino.stdTimeFunctions.isoTime });
}
