import * as Sentry from '@sentry/react-native';
import { AppError } from '@store-staff/core/errors';
import { Platform } from 'react-native';
import { version } from '../../package.json';

// What catches errors and locates them. Everything else that Sentry offers records what the user was doing.
const INTEGRATIONS = ['ReactNativeErrorHandlers', 'GlobalHandlers', 'RewriteFrames', 'Dedupe'];

const SCRIPT_FILE = /^[^\s?]+\.(js|bundle|jsbundle)$/;
const ERROR_CLASS = /^\w*Error$/;

// A stack is parsed from text, so a page's address or a later line of the message can pass for a frame.
const codeFrames = (frames, thrown) => {
  const laterLines = String(thrown?.message).split('\n').slice(1).join();
  return frames
    .filter(({ filename, function: name }) => SCRIPT_FILE.test(filename) && !laterLines.includes(name))
    .map(({ filename, function: name, lineno, colno }) => ({ filename, function: name, lineno, colno }));
};

const cleanException = ({ type, mechanism, stacktrace }, thrown) => ({
  type: ERROR_CLASS.test(type) ? type : 'Error',
  // A message can quote anything, such as the record that could not be read.
  value: thrown instanceof AppError ? thrown.code : 'Message withheld',
  mechanism: { type: mechanism?.type ?? 'generic', handled: false },
  stacktrace: { frames: codeFrames(stacktrace?.frames ?? [], thrown) },
});

/** Builds the report anew from the fields that may leave, so a field that a later SDK adds stays behind. */
const cleanEvent = ({ event_id, timestamp, level, release, environment, sdk, exception }, hint) => {
  if (!exception?.values) return null;
  return {
    event_id,
    timestamp,
    platform: 'javascript',
    level,
    release,
    environment,
    sdk,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: exception.values.map((value) => cleanException(value, hint.originalException)) },
  };
};

export const start = (dsn) =>
  Sentry.init({
    dsn,
    release: `store-staff@${version}`,
    // The native SDKs send their own reports, with their own breadcrumbs, past `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
    beforeSend: cleanEvent,
  });

export const report = (error) => Sentry.captureException(error);
