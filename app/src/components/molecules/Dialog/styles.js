import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '@/theme';

export const clearOf = (insets) => ({
  paddingTop: insets.top + space.md,
  paddingBottom: insets.bottom + space.md,
});

export const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  dialog: {
    width: '100%',
    maxWidth: sizes.formMax,
    flexShrink: 1,
    borderRadius: radius.dialog,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  strip: { height: 6 },
  dangerStrip: { backgroundColor: colors.bad },
  scroll: { flexGrow: 0 },
  body: { paddingHorizontal: 18, paddingTop: 18, paddingBottom: space.xs, gap: space.md },
  error: { marginHorizontal: 18, marginTop: space.sm },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: space.sm,
    padding: 18,
    paddingTop: space.md,
  },
  button: { flex: 1 },
  // Labels that do not fit side by side go one above the other.
  wholeButton: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
