import { StyleSheet } from 'react-native';
import { colors, fonts, sizes, space, tabular } from '@/theme';

export const inputs = StyleSheet.create({
  large: { height: 64, paddingLeft: 36, paddingVertical: 0, fontFamily: fonts.bold, fontSize: 36 },
  regular: { paddingLeft: space.xxl },
  inline: { width: 152, minHeight: sizes.touch, paddingLeft: space.xs, paddingRight: 10 },
  compact: { minHeight: sizes.touch, paddingLeft: space.xxs, paddingRight: 6 },
});

export const shrunkInputs = StyleSheet.create({
  large: { fontSize: 28 },
  inline: { fontSize: 14 },
  compact: { fontSize: 14 },
});

export const styles = StyleSheet.create({
  field: { gap: space.xs },
  tight: { gap: space.xxs },
  box: { justifyContent: 'center' },
  money: { textAlign: 'right', fontFamily: fonts.semibold, ...tabular },
  quiet: { backgroundColor: colors.surface, borderColor: colors.line, fontFamily: fonts.regular },
  currency: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  inlineLabel: { flex: 1 },
});
