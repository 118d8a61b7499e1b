import { StyleSheet } from 'react-native';
import { colors, space } from '@/theme';

export const styles = StyleSheet.create({
  figures: { gap: space.sm },
  stepBody: {
    gap: space.md,
    padding: 14,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  well: { padding: space.sm, gap: space.sm, backgroundColor: colors.page },
});
