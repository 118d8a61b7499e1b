/** A link to one of the app's screens that take a one-time code. `baseUrl` is never a request's Host header. */
export const linkTo = (baseUrl, screen, code) => `${baseUrl}/${screen}?code=${code}`;

/** The `{ screen, code }` of such a link anywhere in a pasted text, or undefined. */
export const readCodeLink = (text) => {
  const [, screen, code] = /\/(invite|setup|reset-password)\/?\?(?:[^\s?]*&)?code=(\w+)/i.exec(text) ?? [];
  return code && { screen: screen.toLowerCase(), code };
};
