import { StyleSheet, View } from 'react-native';
import { gradients } from '@/theme';

// On the web, expo-linear-gradient measures every gradient and draws it again, to find an angle that is fixed here.
const styles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(gradients).map(([variant, colors]) => [
      variant,
      { backgroundImage: `linear-gradient(90deg, ${colors.join(', ')})` },
    ]),
  ),
);

const Gradient = ({ variant = 'brand', style, ...props }) => (
  <View style={[style, styles[variant]]} {...props} />
);

export default Gradient;
