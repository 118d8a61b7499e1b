import fs from 'node:fs';
import path from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const placesOnPath = (command) =>
  process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, command));

/** The browser for the tests: CHROMIUM_PATH, an installed Chromium or Chrome, or Playwright's own. */
export const findChromium = async () => {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const { chromium } = await import('@playwright/test');
  return [...COMMANDS.flatMap(placesOnPath), ...USUAL_PLACES, chromium.executablePath()].find(fs.existsSync);
};

/** Chromium without its windows and profiles, which are much of what a short test costs. It installs no apps. */
export const findHeadlessShell = () =>
  process.env.CHROMIUM_PATH ? undefined : placesOnPath('chromium-headless-shell').find(fs.existsSync);

const DISABLED_FEATURES = [
  // Each new window would spend a second of CPU on an address bar that nobody sees.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, so it repeats those that reach the network or that contexts rely on.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** What Playwright launches that browser with, `flags` included. */
export const launchOptionsWith = async (flags = []) => ({
  executablePath: await findChromium(),
  args: [`--disable-features=${DISABLED_FEATURES.join()}`, ...flags],
});
