import pino from 'pino';

// Only these fields: a database error also carries the values of the failed row.
const describeError = ({ name, message, code, stack }) => ({ name, message, code, stack });

export const createLogger = ({ logLevel }) =>
  pino({ level: logLevel, serializers: { err: describeError } }, pino.destination(2));
