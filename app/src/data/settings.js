import { DEFAULT_SETTINGS } from '@store-staff/core/settings';
import { useMutation } from '@tanstack/react-query';
import { amendHome, useHome } from './home';
import { reloadUser } from './profile';
import { useStoreApi } from './storeScope';

const settingsOf = (home) => home.settings;

/** The settings come with Home, so every phone has them offline. */
export const useSettingsQuery = (options) => useHome({ select: settingsOf, ...options });

/** The store's settings as last heard, else the defaults. */
export const useSettings = () => useSettingsQuery({ refetchOnMount: false }).data ?? DEFAULT_SETTINGS;

export const useChangeSettings = () => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: (changes) => api.patch('/settings', changes),
    onSuccess: (settings, changes) => {
      amendHome(api, { settings });
      if (changes.timezone) reloadUser();
    },
    // They shape every report and may move today. A failure refetches too, since only its reply may be lost.
    onSettled: () => void api.invalidate(),
  });
};
