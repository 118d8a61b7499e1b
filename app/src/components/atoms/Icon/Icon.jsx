import { colors, tones } from '@/theme';
import Glyph from './Glyph';

/** Decoration only: the control or the text beside it carries the meaning. */
const Icon = ({ name, size = 20, tone = 'text' }) => (
  <Glyph name={name} size={size} color={tones[tone]?.ink ?? colors[tone]} aria-hidden />
);

export default Icon;
