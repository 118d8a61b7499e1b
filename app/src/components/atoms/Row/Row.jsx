import { Children } from 'react';
import { View } from 'react-native';
import { styles } from './styles';

/** Children side by side: `equal` gives each the same width, `between` pushes them to the edges. */
const Row = ({ equal, between, wrap, style, children, ...props }) => (
  <View
    style={[styles.row, equal && styles.equal, between && styles.between, wrap && styles.wrap, style]}
    {...props}
  >
    {equal
      ? Children.toArray(children).map((child) => (
          <View key={child.key} style={styles.cell}>
            {child}
          </View>
        ))
      : children}
  </View>
);

export default Row;
