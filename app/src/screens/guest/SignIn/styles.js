import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  logo: { width: 72, height: 72 },
  languages: { alignItems: 'center' },
  words: { flex: 1 },
});
