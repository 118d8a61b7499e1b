import * as Linking from 'expo-linking';

export const canOpenSettings = true;

/** Opens this app's page in the phone's settings, where a denied permission can be granted. */
export const openSettings = () => Linking.openSettings();
