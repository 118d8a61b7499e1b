import { StyleSheet } from 'react-native';
import { space } from '../../../../theme';

export const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
});
