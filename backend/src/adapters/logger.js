import pino from 'pino';

// Libraries quote the values that they choke on: text in quotes, addresses, tokens and numbers.
const VALUES = /"[^]*"|'[^]*'|\S*@\S*|[\w-]{24,}|[-+]?\d[\d ,.-]{2,}\d/g;

// Set by PostgreSQL or the system, and never from a request.
const SAFE_FIELDS = ['name', 'code', 'syscall', 'table', 'column', 'constraint', 'routine'];

/** Where and why it failed, with none of the values that were involved. */
function describeError(error) {
  const message = String(error?.message ?? error);
  return {
    ...Object.fromEntries(SAFE_FIELDS.map((field) => [field, error?.[field]])),
    message: message.replace(VALUES, '…'),
    stack: error?.stack?.replace(message, '').match(/(?<=^ +at ).*/gm),
    cause: error?.cause && describeError(error.cause),
  };
}

export function createLogger({ logLevel }) {
  // A log on a full disk must not stop the server. Lines wait, up to this many bytes.
  const destination = pino
    .destination({ fd: 2, sync: true, maxLength: 1 << 20 })
    .on('error', () => {});
  return pino({ level: logLevel, serializers: { err: describeError } }, destination);
}
