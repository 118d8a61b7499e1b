import { StyleSheet } from 'react-native';
import { colors, space } from '../../../theme';

export const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: -1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  words: { flex: 1, gap: space.xxs },
  right: { maxWidth: '45%' },
});
