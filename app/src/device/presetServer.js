import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 8080;

/** The server's address where the build knows it, or null where the user must be asked. */
export const presetServerAddress = () => {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  const expoHost = __DEV__ && Constants.expoConfig?.hostUri;
  return expoHost ? `http://${new URL(`http://${expoHost}`).hostname}:${DEVELOPMENT_PORT}` : null;
};
