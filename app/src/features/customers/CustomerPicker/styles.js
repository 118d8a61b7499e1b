import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  picker: { gap: space.sm },
  match: { minHeight: 52, justifyContent: 'center', paddingVertical: space.xs },
  remark: { paddingVertical: space.xs },
  add: { marginTop: space.xs },
});
