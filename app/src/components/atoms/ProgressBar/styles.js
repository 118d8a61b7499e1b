import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/theme';

export const styles = StyleSheet.create({
  frame: { gap: space.sm, paddingVertical: space.xs },
  track: { borderRadius: radius.round, backgroundColor: colors.line },
  done: { height: space.sm, minWidth: space.sm, borderRadius: radius.round, backgroundColor: colors.action },
});
