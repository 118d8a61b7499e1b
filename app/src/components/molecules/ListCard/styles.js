import { StyleSheet } from 'react-native';
import { colors, space } from '@/theme';

export const stripes = StyleSheet.create({
  info: { backgroundColor: colors.accent },
  good: { backgroundColor: colors.good },
  waiting: { backgroundColor: colors.waitingStripe },
  bad: { backgroundColor: colors.bad },
  neutral: { backgroundColor: colors.fieldLine },
});

export const styles = StyleSheet.create({
  card: { width: '100%', flexDirection: 'row', minHeight: 60 },
  stripe: { width: 5 },
  body: {
    flex: 1,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
});
