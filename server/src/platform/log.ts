import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const PRIVATE_FIELDS = [
  'authorization',
  'token',
  'accessToken',
  'refreshToken',
  'password',
  'phone',
  'email',
  'body',
];

/** PostgreSQL quotes the offending value in errors of this class. */
const DATA_EXCEPTION = /^22[0-9A-Z]{3}$/;

/** Keeps what locates a fault, and drops the query parameters and row values that errors carry. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const isQuery = error instanceof DrizzleQueryError;
  const code = 'code' in error ? String(error.code) : undefined;
  const frames = error.stack?.replace(error.message, '').split('\n').slice(1);
  return {
    type: error.constructor.name,
    message: isQuery ? error.query : DATA_EXCEPTION.test(code ?? '') ? undefined : error.message,
    code,
    stack: frames?.map((frame) => frame.trim()),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** Log errors as `log.error({ err }, 'What failed')`. */
export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeError, error: describeError },
      redact: PRIVATE_FIELDS.flatMap((field) => [field, `*.${field}`]),
      hooks: {
        // Given no message, pino would copy the error's own, parameters and all.
        logMethod([first, message, ...rest], write) {
          if (typeof first === 'string') write.call(this, first);
          else write.call(this, first, message ?? 'Failed', ...rest);
        },
      },
    },
    destination,
  );
}
