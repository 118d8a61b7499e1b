import { getStateFromPath } from '@react-navigation/native';
import * as Linking from 'expo-linking';

let isLaunch = true;
let pathAwaitingSignIn = null;
let stateInNextStore;

/** Makes the store that is about to be selected open on these screens, with Home beneath them. */
export const openInNextStore = (routes) => {
  stateInNextStore = { routes: [{ name: 'Tabs' }, ...routes] };
};

/** Makes the next container start at its beginning, whatever link the app was opened with. */
export const forgetLinks = () => {
  isLaunch = false;
  pathAwaitingSignIn = null;
};

/**
 * The linking props of one NavigationContainer. Each user and store gets a new container, which would read
 * the launch link or the browser's address again: only the first may, and later ones start at their beginning.
 * A link that the signed-out screens do not know waits for sign-in.
 */
export const linkingProps = (config, { isSignedIn }) => {
  let isReady = false;

  const followLink = (path, options) => {
    if (!isLaunch && !isReady) return undefined;
    const state = getStateFromPath(path, options);
    if (!state && !isSignedIn) pathAwaitingSignIn = path;
    return state;
  };

  return {
    linking: { prefixes: [Linking.createURL('/'), 'storestaff://'], config, getStateFromPath: followLink },
    initialState:
      isSignedIn && pathAwaitingSignIn ? getStateFromPath(pathAwaitingSignIn, config) : stateInNextStore,
    onReady: () => {
      isLaunch = false;
      isReady = true;
      stateInNextStore = undefined;
      if (isSignedIn) pathAwaitingSignIn = null;
    },
  };
};
