import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Keeps only the fields that cannot hold row values: the `detail` of a pg error quotes them, for example. */
function serializeError(error: NodeJS.ErrnoException) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
