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
