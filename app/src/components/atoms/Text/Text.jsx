import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { maxScale } from '@/theme';
import { alignments, inks, styles, variants, weights } from './styles';

// "$99,999.99" is the longest figure that fits a 320 dp card at full display size.
const FULL_SIZE_CHARS = 10;
const LONG_FIGURE_SCALE = { display: 1, total: 1.2 };

/** Its `value` limits the scale of every text within. */
export const ScaleLimit = createContext(maxScale.text);

const Text = ({ variant = 'body', tone = 'text', weight, align, numeric, scaleLimit, style, ...props }) => {
  const isLongFigure = variant in LONG_FIGURE_SCALE && props.children?.length > FULL_SIZE_CHARS;
  const ownLimit = isLongFigure
    ? LONG_FIGURE_SCALE[variant]
    : (scaleLimit ?? maxScale[variant] ?? maxScale.text);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(ownLimit, useContext(ScaleLimit))}
      style={[
        variants[variant],
        inks[tone],
        weights[weight],
        alignments[align],
        numeric && styles.numeric,
        isLongFigure && variant === 'display' && styles.longDisplay,
        style,
      ]}
      {...props}
    />
  );
};

export default Text;
