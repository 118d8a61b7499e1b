import { StyleSheet } from 'react-native';
import { sizes, space } from '@/theme';

export const clearOf = (insets) => ({
  paddingTop: insets.top,
  paddingLeft: insets.left,
  paddingRight: insets.right,
});

export const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: sizes.contentMax,
    minHeight: sizes.header,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  titles: { flex: 1, minHeight: sizes.touch, justifyContent: 'center' },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  right: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '50%' },
});
