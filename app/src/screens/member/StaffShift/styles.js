import { StyleSheet } from 'react-native';
import { colors, space } from '@/theme';

export const styles = StyleSheet.create({
  reading: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    gap: space.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
