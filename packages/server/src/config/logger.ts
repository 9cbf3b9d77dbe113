// The JSON logger. It never receives a body, header, query string or address.
import { pino, type DestinationStream, type Logger } from 'pino';

/** Omits other properties: PostgreSQL's `detail` and `where` quote row values. */
function serializeError({
  name,
  code,
  message,
  stack,
}: NodeJS.ErrnoException): object {
  return { name, code, message, stack };
}

export function createLogger(
  level: string,
  destination?: DestinationStream
): Logger {
  return pino(
    {
      level,
      // Unlike pino's own timestamp, a mixin lets an entry give a coarser time.
      timestamp: false,
      mixin: () => ({ time: new Date().toISOString() }),
      serializers: { err: serializeError },
    },
    destination
  );
}
