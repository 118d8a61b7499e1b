import { isDiskFull, isStorageFailure } from '../db/failures.js';

const PROGRAM_FAULTS = [TypeError, ReferenceError, RangeError, SyntaxError];

/** One sentence for whoever ran the command, or the stack where the fault is this program's. */
export const explainFailure = (error) => {
  // Fastify's complaint about its `trustProxy` option.
  if (/^invalid (IP address|range on address)/.test(error.message))
    return `--trust-proxy has an ${error.message}`;
  if (isDiskFull(error)) return 'The disk is full. Free some space and try again.';
  if (isStorageFailure(error)) return `The database cannot be used: ${error.message || error.code}`;
  return PROGRAM_FAULTS.some((kind) => error instanceof kind) ? error.stack : error.message;
};
