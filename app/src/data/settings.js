import { DEFAULT_SETTINGS } from '@store-staff/core/settings';
import { useHome } from './home';

const settingsOf = (home) => home.settings;

/** The store's settings as last heard, else the defaults. They come with Home, so every phone has them offline. */
export const useSettings = () =>
  useHome({ select: settingsOf, refetchOnMount: false }).data ?? DEFAULT_SETTINGS;
