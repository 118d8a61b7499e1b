import { StyleSheet } from 'react-native';
import { space } from '../../../../theme';

export const styles = StyleSheet.create({
  picker: { gap: space.sm },
  words: { flex: 1, minWidth: 0, gap: space.xxs },
  match: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  remark: { paddingVertical: space.xs },
  add: { marginTop: space.xs },
});
