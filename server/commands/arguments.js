// Readers of the command line's values.
import { InvalidArgumentError } from 'commander';

export const port = (text) => {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('Use a number up to 65535.');
  return Number(text);
};

export const origin = (text) => {
  const url = URL.parse(text);
  if (!/^https?:$/.test(url?.protocol) || url.pathname !== '/')
    throw new InvalidArgumentError('Write it like https://staff.example.com, with no path.');
  return url.origin;
};

export const domainName = (text) => {
  const url = URL.parse(`https://${text.trim().replace(/^https?:\/\//i, '')}`);
  const name = /^https:\/\/((?:[a-z\d-]+\.)+[a-z][a-z\d-]+)\.?\/$/.exec(url?.href)?.[1];
  if (!name)
    throw new InvalidArgumentError('Give a domain name, like staff.example.com, with no port or path.');
  return name;
};
