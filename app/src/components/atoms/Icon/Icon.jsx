import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, tones } from '@/theme';

/** Decoration only: the control or the text beside it carries the meaning. */
const Icon = ({ name, size = 20, tone = 'text', style }) => (
  <Ionicons name={name} size={size} color={tones[tone]?.ink ?? colors[tone]} style={style} aria-hidden />
);

export default Icon;
