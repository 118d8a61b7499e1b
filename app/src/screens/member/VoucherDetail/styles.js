import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  face: { alignItems: 'center', gap: space.xs, paddingVertical: space.xl },
  centred: { alignSelf: 'center' },
  code: { marginTop: space.xs, letterSpacing: 1.5, textAlign: 'center' },
});
