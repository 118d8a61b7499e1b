const FAILURE_CODES = [
  /^SQLITE_(FULL|IOERR|CANTOPEN|READONLY|BUSY|CORRUPT|NOTADB)/,
  // PostgreSQL: connection, sign-in, missing database, resources, shutdown and I/O.
  /^(08|28|3D|53|57|58)\w{3}$/,
  // PostgreSQL: a transaction that sat idle, and a lock that was not had in time.
  /^(25|55)P03$/,
  /^E(CONN|PIPE|TIMEDOUT|NOTFOUND|HOSTUNREACH|NETUNREACH|AI_AGAIN|NOSPC)/,
];

// pg gives these no code.
const LOST_CONNECTION = /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/;

/** True when the database is full, damaged or out of reach, as opposed to a fault in this program. */
export const isStorageFailure = ({ code, message }) =>
  FAILURE_CODES.some((pattern) => pattern.test(code)) || LOST_CONNECTION.test(message);

export const isDiskFull = ({ code }) => ['ENOSPC', 'SQLITE_FULL', '53100'].includes(code);
