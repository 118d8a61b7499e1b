import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
  },
  pressable: { minHeight: sizes.touch, marginVertical: -space.xs },
  total: { borderTopWidth: 1, borderTopColor: colors.line, paddingTop: space.sm, marginVertical: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 84, minWidth: 0 },
  wholeWords: { flexBasis: 'auto' },
  besideProse: { flexGrow: 0, alignSelf: 'flex-start' },
  prose: { flexGrow: 1, flexBasis: '65%', justifyContent: 'flex-end' },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  values: { maxWidth: '100%', marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrink: { flexShrink: 1 },
});
