import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/theme';

export const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingHorizontal: space.lg },
  lens: {
    width: 256,
    height: 256,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.line,
    overflow: 'hidden',
  },
  camera: { width: '100%', height: '100%' },
});
