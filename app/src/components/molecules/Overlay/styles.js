import { StyleSheet } from 'react-native';
import { colors } from '@/theme';

export const clearOfKeyboard = (height) => ({ paddingBottom: height });

export const styles = StyleSheet.create({
  app: { flex: 1 },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
});
