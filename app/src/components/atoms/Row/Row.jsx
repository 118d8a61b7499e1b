import { Children, cloneElement } from 'react';
import { View } from 'react-native';
import { styles } from './styles';

/** Children side by side: `equal` gives each the same width and height, `between` pushes them to the edges. */
const Row = ({ equal, between, wrap, style, children, ...props }) => (
  <View
    style={[styles.row, equal && styles.equal, between && styles.between, wrap && styles.wrap, style]}
    {...props}
  >
    {equal
      ? Children.toArray(children).map((child) =>
          cloneElement(child, { style: [child.props.style, styles.cell] }),
        )
      : children}
  </View>
);

export default Row;
