import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  words: { width: '100%', maxWidth: 340, gap: 6 },
  actions: { width: '100%', maxWidth: 300, gap: space.sm },
});
