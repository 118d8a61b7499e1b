import { msg, saying } from '@store-staff/core/language';
import { Platform } from 'react-native';
import * as z from 'zod';

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** Whether passwords and customers may be sent there. A web page has already been served by its server. */
export const isSafeServer = (serverUrl) => {
  const { protocol, hostname } = new URL(serverUrl);
  return protocol === 'https:' || LOOPBACK.test(hostname) || __DEV__ || Platform.OS === 'web';
};

export const plainHttpRefused = msg('The address must start with https:// so that store data is encrypted.');

/** An address as typed, or any text with a link to the server such as an invitation, read as the server's origin. */
export const serverAddressSchema = z
  .string()
  .trim()
  .min(1, saying('Enter the server address'))
  .transform((text) => /\bhttps?:\/\/\S+\?\S+/i.exec(text)?.[0] ?? text)
  .transform((text) => (text.includes('://') ? text : `https://${text}`))
  .pipe(z.url({ protocol: /^https?$/, error: msg('Enter an address such as store.example.com') }))
  .transform((url) => new URL(url).origin)
  .pipe(z.string().refine(isSafeServer, { error: plainHttpRefused }));
