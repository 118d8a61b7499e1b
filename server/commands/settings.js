import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { fileURLToPath } from 'node:url';
import { isLoopback, isLoopbackUrl } from '../http/security.js';
import { hasWebApp } from '../http/webApp.js';

const PACKAGED_WEB_APP = fileURLToPath(new URL('../../app/dist', import.meta.url));

const readCertificate = ({ tlsCert, tlsKey }) => {
  if (!tlsCert && !tlsKey) return undefined;
  if (!tlsCert || !tlsKey) throw new Error('HTTPS needs both --tls-cert and --tls-key.');
  try {
    const pair = { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) };
    createSecureContext(pair);
    return pair;
  } catch (cause) {
    throw new Error(`The certificate and key cannot be used: ${cause.message}`, { cause });
  }
};

const readMailSettings = ({ SMTP_URL: smtpUrl, MAIL_FROM: mailFrom }) => {
  if (!smtpUrl) return {};
  if (!/^smtps?:$/.test(URL.parse(smtpUrl)?.protocol))
    throw new Error(
      'Write SMTP_URL like smtp://USER:PASSWORD@HOST:587 or smtps://USER:PASSWORD@HOST, with special characters percent-encoded.',
    );
  if (!mailFrom) throw new Error('With SMTP_URL, also set MAIL_FROM to the address that mail comes from.');
  return { smtpUrl, mailFrom };
};

const readWebRoot = (folder) => {
  if (folder && !hasWebApp(folder))
    throw new Error(`--web needs a built web app, and ${folder} has no index.html.`);
  return folder ? resolve(folder) : PACKAGED_WEB_APP;
};

const readSentryDsn = ({ EXPO_PUBLIC_SENTRY_DSN: dsn }) => {
  if (dsn && !/^https?:$/.test(URL.parse(dsn)?.protocol))
    throw new Error('Write EXPO_PUBLIC_SENTRY_DSN like https://KEY@HOST/PROJECT.');
  return dsn;
};

const refusePlainNetwork = ({ host, trustProxy, publicUrl }, https) => {
  if (!isLoopback(host) && !https && !trustProxy) {
    throw new Error(
      `Plain HTTP on ${host} would send passwords and customer details unencrypted. Serve HTTPS with ` +
        '--tls-cert and --tls-key, or name your HTTPS proxy with --trust-proxy. To try the app, use --demo.',
    );
  }
  if (publicUrl?.startsWith('http:') && !isLoopbackUrl(publicUrl))
    throw new Error('--public-url must start with https://, since links in mail carry one-time codes.');
};

/** `serve`'s options and the environment as options for `buildApp`. Throws on what is unsafe or unusable. */
export const readSettings = (options, env) => {
  const { demo = false, trustProxy, publicUrl, web } = options;
  const https = readCertificate(options);
  if (!demo) refusePlainNetwork(options, https);
  return {
    https,
    trustProxy,
    publicUrl,
    demo,
    webRoot: readWebRoot(web),
    sentryDsn: readSentryDsn(env),
    // Anyone on the network can sign in to the demo, so it sends no real mail.
    ...(!demo && readMailSettings(env)),
  };
};
