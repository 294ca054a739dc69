import { type DestinationStream, type Logger, pino } from 'pino';

const EMAIL_ADDRESS = /[\w.%+'-]+@[\w-]+\.[\w.-]+/g;

/** Drops the properties in which pg and nodemailer repeat row values and recipients. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(EMAIL_ADDRESS, '[address]'),
  };
}

/** Log an exception under the `error` key, which is serialized without personal data. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
