import { t } from '@store-staff/core/language';
import { act, render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Text } from 'react-native';
import { memoPerLanguage } from '@/hooks/language';
import { chooseLanguage, restoreLanguage } from './language';

const startOnPhoneIn = (...codes) => {
  getLocales.mockReturnValueOnce(codes.map((languageCode) => ({ languageCode })));
  return restoreLanguage();
};

test.each([
  [['es', 'en'], 'Sin conexión'],
  [['pt', 'es', 'en'], 'Sin conexión'],
  [['en', 'es'], 'No connection'],
  [['vi'], 'No connection'],
])('a phone in %j reads "%s"', async (codes, text) => {
  await startOnPhoneIn(...codes);
  expect(t('No connection')).toBe(text);
});

test('a choice redraws memoised text, and outranks the phone’s language at the next start', async () => {
  await startOnPhoneIn('en');
  const Offline = memoPerLanguage(() => <Text>{t('No connection')}</Text>);
  render(<Offline />);
  await act(() => chooseLanguage('es'));
  expect(screen.getByText('Sin conexión')).toBeTruthy();
  await act(() => startOnPhoneIn('en'));
  expect(screen.getByText('Sin conexión')).toBeTruthy();
});
