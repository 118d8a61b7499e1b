// The DSN is inlined at build time, so without one the bundler drops this branch and Sentry with it.
const sentry = process.env.EXPO_PUBLIC_SENTRY_DSN ? require('./crashReportsSentry') : null;

export const startCrashReports = () => sentry?.start(process.env.EXPO_PUBLIC_SENTRY_DSN);

/** For an error that nothing handled but that React has caught on its way out. */
export const reportCrash = (error) => sentry?.report(error);
