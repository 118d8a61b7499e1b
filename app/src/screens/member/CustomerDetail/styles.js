import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  person: { gap: space.md },
  words: { flex: 1, minWidth: 0, gap: space.xxs },
});
