import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '@/theme';

export const clearOf = (insets) => ({
  paddingBottom: insets.bottom,
  paddingLeft: insets.left,
  paddingRight: insets.right,
});

export const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line },
  tabs: { width: '100%', maxWidth: sizes.formMax, alignSelf: 'center', flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touch,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
  },
});
