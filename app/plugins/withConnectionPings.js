const { withMainApplication } = require('expo/config-plugins');

const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';
const ANCHOR = 'super.onCreate()';

// A silent connection is closed within two intervals, which is inside the app's 12 s timeout.
const SET_UP = `
    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder()
        .pingInterval(5, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`;

/**
 * React Native's timeout cancels only its own HTTP/2 stream, so Android would send every later request down the
 * same dead connection. With pings, OkHttp notices and opens another.
 */
module.exports = (config) =>
  withMainApplication(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainApplication no longer calls ${ANCHOR}`);
    mod.modResults.contents = contents.replace(SET_UP, '').replace(ANCHOR, ANCHOR + SET_UP);
    return mod;
  });
