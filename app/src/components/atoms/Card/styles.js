import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '@/theme';

export const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, padding: 14, gap: space.sm, ...shadow },
  flush: { padding: 0, gap: 0, overflow: 'hidden' },
  // A ring rather than a border, so that marking a card moves nothing under the thumb.
  invalid: { boxShadow: `0 0 0 2px ${colors.bad}` },
});
