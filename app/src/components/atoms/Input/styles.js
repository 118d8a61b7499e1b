import { StyleSheet } from 'react-native';
import { colors, fieldFrame, fonts } from '@/theme';

export const styles = StyleSheet.create({
  input: {
    width: '100%',
    ...fieldFrame,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  readOnly: { backgroundColor: colors.page, borderColor: colors.line },
  focused: {
    backgroundColor: colors.surface,
    borderColor: colors.action,
    outlineColor: colors.action,
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.bad },
  invalidFocused: { outlineColor: colors.bad },
});
