import { Text as NativeText } from 'react-native';
import { alignments, inks, styles, variants, weights } from './styles';

// "$99,999.99" is the longest figure that fits a 320 dp card at full display size.
const DISPLAY_FULL_SIZE_CHARS = 10;
// Large type is readable already, and an amount must not wrap in the middle.
const MAX_SCALE = { display: 1.15, total: 1.4 };

const Text = ({ variant = 'body', tone = 'text', weight, align, numeric, style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={MAX_SCALE[variant] ?? 2}
    style={[
      variants[variant],
      inks[tone],
      weights[weight],
      alignments[align],
      numeric && styles.numeric,
      variant === 'display' && props.children?.length > DISPLAY_FULL_SIZE_CHARS && styles.longDisplay,
      style,
    ]}
    {...props}
  />
);

export default Text;
