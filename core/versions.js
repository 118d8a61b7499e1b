// A report's version starts with its revision, which rises with every save, submit and reopen.
import { AppError } from './errors.js';

/** -1 for a draft that has not yet seen the server's report. */
export const revisionIn = (version) => (version === null ? -1 : Number(version.split('.')[0]));

/** Only another edit of the report's own figures, or a reopen, is a clash. A cashout paid meanwhile is not. */
export const refuseIfEditedSince = ({ revision }, version, message) => {
  if (version && revisionIn(version) !== revision) throw new AppError('stale_version', { message });
};
