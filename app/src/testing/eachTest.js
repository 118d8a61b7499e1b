// A passing test never waits this out, and a busy machine is not a failure. Only files that render load the library.
jest.mock('@testing-library/react-native', () => {
  const library = jest.requireActual('@testing-library/react-native');
  library.configure({ asyncUtilTimeout: 60_000 });
  return library;
});

beforeEach(async () => {
  jest.clearAllMocks();
  require('expo-secure-store').keychain.clear();
  await require('@react-native-async-storage/async-storage').clear();
});

// An app never exits, so its retry and cache timers never end. Jest would wait for them.
const timers = new Set();
const startTimer = global.setTimeout;
let isFileDone = false;

global.setTimeout = (...args) => {
  const timer = startTimer(...args);
  if (isFileDone) clearTimeout(timer);
  timers.add(timer);
  return timer;
};

afterAll(() => {
  isFileDone = true;
  timers.forEach(clearTimeout);
});
