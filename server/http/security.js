import helmet from '@fastify/helmet';
import { AppError } from '#core/errors';

const HSTS_SECONDS = 365 * 24 * 60 * 60;

export const isLoopback = (host) => /^(localhost|::1|(::ffff:)?127(\.\d+){3})$/.test(host);

export const isLoopbackUrl = (url) => isLoopback(new URL(url).hostname.replace(/[[\]]/g, ''));

const isPrivateInTransit = ({ protocol, ip, headers }) =>
  protocol === 'https' || (isLoopback(ip) && headers['x-forwarded-proto'] !== 'http');

/** Refuses what crossed a network in the clear. A load balancer's health probe carries nothing, and may. */
export const refusePlainHttp = (app) =>
  app.addHook('onRequest', (request, _reply, done) => {
    const isAllowed = isPrivateInTransit(request) || request.url === '/api/v1/health';
    done(isAllowed ? undefined : new AppError('https_required'));
  });

// Fixed, since Helmet builds its policy anew at each request, and no reply of the API is a page.
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': `max-age=${HSTS_SECONDS}`,
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

export const secureApi = (api) =>
  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });

const OWN = ["'self'", 'blob:', 'data:'];

/** The web app may reach this server and, with a DSN, Sentry. */
export const securePages = (app, sentryDsn) =>
  app.register(helmet, {
    strictTransportSecurity: { maxAge: HSTS_SECONDS, includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web and the print templates write their styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: OWN,
        fontSrc: OWN,
        mediaSrc: OWN,
        connectSrc: [...OWN, ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });
