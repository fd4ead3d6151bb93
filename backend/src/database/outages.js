// PostgreSQL's classes for lost connections, exhausted resources, shutdowns and I/O failures,
// and its code for a write to a standby.
const SERVER_CODES = /^((08|53|57|58)[0-9A-Z]{3}|25006)$/;
const NETWORK_CODES = /^E(CONN\w+|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)$/;
// The driver gives these no code.
const DRIVER_MESSAGES =
  /^(Connection terminated|Query read timeout|timeout exceeded when|Client has encountered a conn)/;

/** Whether a query failed because of the database's state, so that it may work later. */
export const isDatabaseOutage = ({ code, syscall, message }) =>
  SERVER_CODES.test(code) ||
  NETWORK_CODES.test(code) ||
  syscall === 'connect' ||
  DRIVER_MESSAGES.test(message);
