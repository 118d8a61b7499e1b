import AsyncStorage from '@react-native-async-storage/async-storage';
import { addCatalog, ENGLISH, LANGUAGES } from '@store-staff/core/language';
import catalogs from 'catalogs';
import { getLocales } from 'expo-localization';
import { useLanguageStore } from '@/hooks/language';
import './languageSupport';
import { onStoredByOtherTab } from './otherTabs';

// The choice is the phone's, so it outlives sign-out.
const CHOICE_KEY = 'language';

let wanted = ENGLISH;

const switchTo = async (language) => {
  wanted = language;
  if (language !== ENGLISH) addCatalog(language, (await catalogs[language]()).default);
  // Another may have been chosen during the download.
  if (language === wanted) useLanguageStore.setState({ language });
};

/** The user's choice, or else the first of the phone's languages that the app has. */
export const restoreLanguage = async () => {
  const chosen = await AsyncStorage.getItem(CHOICE_KEY).catch(() => null);
  const preferred = [chosen, ...getLocales().map(({ languageCode }) => languageCode), ENGLISH];
  // An app in English is better than none.
  await switchTo(preferred.find((language) => language in LANGUAGES)).catch(() => {});
};

onStoredByOtherTab((key) => key === CHOICE_KEY && restoreLanguage());

/** Rejects where a browser cannot download the language. */
export const chooseLanguage = async (language) => {
  await Promise.all([switchTo(language), AsyncStorage.setItem(CHOICE_KEY, language).catch(() => {})]);
};
