import { View } from 'react-native';
import ChoiceTile from '@/components/atoms/ChoiceTile/ChoiceTile';
import { useLayout } from '@/hooks/scaling';
import { styles } from './styles';

const MOST_IN_ONE_ROW = 4;
// No more than this many letters of a label fit across a small phone's card.
const LETTERS_ACROSS = 34;

/** As many tiles to a row as break no word, in this language and at this size of text. */
const widthOf = (options, fontScale) => {
  const letters = Math.max(...options.flatMap(({ label }) => label.split(' ').map((word) => word.length)));
  const fitting = LETTERS_ACROSS / (letters * fontScale);
  if (options.length <= Math.min(fitting, MOST_IN_ONE_ROW)) return styles.share;
  if (options.length > MOST_IN_ONE_ROW && fitting >= 3) return styles.third;
  return fitting >= 2 ? styles.half : styles.whole;
};

/** One choice among a few tiles. `options` are `{ value, label, icon }`. */
const ChoiceGroup = ({ label, options, value, onChange }) => {
  const width = widthOf(options, useLayout().fontScale);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <ChoiceTile
          key={option.value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}

          onPress={() => onChange(option.value)}
          style={width}
        />
      ))}
    </View>
  );
};

export default ChoiceGroup;
