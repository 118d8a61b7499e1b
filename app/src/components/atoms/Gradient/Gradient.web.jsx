import { mapValues } from 'es-toolkit/object/mapValues';
import { StyleSheet, View } from 'react-native';
import { gradients } from '@/theme';

// On the web, expo-linear-gradient measures every gradient and draws it again, to find an angle that is fixed here.
const styles = StyleSheet.create(
  mapValues(gradients, (colors) => ({ backgroundImage: `linear-gradient(90deg, ${colors.join(', ')})` })),
);

const Gradient = ({ variant = 'brand', style, ...props }) => (
  <View style={[style, styles[variant]]} {...props} />
);

export default Gradient;
