import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme';

export const styles = StyleSheet.create({
  card: { borderRadius: radius.section },
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  title: { flexShrink: 1 },
  body: { paddingHorizontal: 14, paddingVertical: space.md, gap: space.sm },
});
