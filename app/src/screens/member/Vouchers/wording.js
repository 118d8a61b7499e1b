export const describeIssue = ({ issuedByName, issuedAtLabel }) => `By ${issuedByName} · ${issuedAtLabel}`;

export const voidFailure = (error) =>
  error?.code === 'no_connection' ? 'No connection — voiding was not confirmed. Try again' : error?.message;
