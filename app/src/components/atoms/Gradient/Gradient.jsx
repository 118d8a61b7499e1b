import { LinearGradient } from 'expo-linear-gradient';
import { gradients } from '@/theme';

const LEFT = { x: 0, y: 0.5 };
const RIGHT = { x: 1, y: 0.5 };

const Gradient = ({ variant = 'brand', ...props }) => (
  <LinearGradient colors={gradients[variant]} start={LEFT} end={RIGHT} {...props} />
);

export default Gradient;
