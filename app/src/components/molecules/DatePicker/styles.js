import { StyleSheet } from 'react-native';
import { colors, fonts, radius, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
  field: {
    minHeight: sizes.control,
    boxSizing: 'border-box',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.fieldLine,
    borderRadius: radius.control,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily: fonts.semibold,
    fontSize: 16,
  },
});
