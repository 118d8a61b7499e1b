import { StyleSheet } from 'react-native';
import { colors, radius, space, tones } from '@/theme';

export const seals = StyleSheet.create({
  good: { backgroundColor: colors.good },
  waiting: { backgroundColor: colors.waitingStripe },
  bad: { backgroundColor: colors.bad },
  copy: { backgroundColor: tones.neutral.tint },
});

export const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: space.sm, paddingHorizontal: 14, paddingVertical: space.xl },
  shortHead: { gap: space.xs, paddingVertical: space.md },
  seal: { width: 60, height: 60, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  smallSeal: { width: 44, height: 44 },
  wrapping: { alignSelf: 'stretch' },
  aside: { gap: space.sm, paddingHorizontal: 14, paddingBottom: 14 },
  wholeRow: { minWidth: '100%' },
  later: { gap: space.sm, padding: space.md, borderRadius: radius.control },
  struck: { textDecorationLine: 'line-through' },
  pill: { alignSelf: 'center' },
  // iOS dashes a border only when it runs all the way round, so three of its sides are clipped.
  perforation: { height: 1, overflow: 'hidden' },
  dashes: {
    height: 4,
    marginHorizontal: -2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldLine,
  },
  details: { gap: space.sm, padding: 14 },
});
