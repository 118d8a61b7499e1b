import { View } from 'react-native';
import FieldMessage from '@/components/atoms/FieldMessage/FieldMessage';
import DraftMoneyField from '@/features/drafts/DraftMoneyField';
import { readText, writeText } from '@/features/drafts/logic/kinds';
import { useDraftFields } from '@/features/drafts/useDraft';
import { boxLabel } from '@/features/drafts/wording';
import { useLayout } from '@/hooks/scaling';
import { styles } from './styles';

const CHARACTERS_IN_A_SLIM_FIELD = 7;

// A figure is measured as it will read once it is tidied, so that leaving it moves nothing.
const lengthOf = ({ text, value }) => (value === undefined ? text : writeText(value)).length;

const describe = (names, shown) => {
  const fields = names.map((name, index) => [name, shown[index]]);
  return {
    hasLongFigure: shown.some((field) => lengthOf(field) > CHARACTERS_IN_A_SLIM_FIELD),
    problems: fields
      .filter(([, { value }]) => value === undefined)
      .map(([name, { text }]) => `${boxLabel(name)}: ${readText(name, text).problem}`)
      .join('\n'),
  };
};

/** Figures side by side, or two by two where they would not fit. Those in `required` are marked while blank. */
const FigureRow = ({ draft, chain, names, owner, required = [] }) => {
  const { isNarrow } = useLayout();
  const { hasLongFigure, problems } = useDraftFields(draft, names, (fields) => describe(names, fields));
  const isSlim = !hasLongFigure && !(isNarrow && names.length > 3);
  return (
    <>
      <View style={styles.figures}>
        {names.map((name) => (
          <DraftMoneyField
            key={name}
            draft={draft}
            chain={chain}
            name={name}
            variant="compact"
            label={boxLabel(name)}
            accessibleLabel={owner && `${owner} ${boxLabel(name)}`}
            outlineOnly
            whenBlank={required.includes(name)}
            style={isSlim ? styles.slimFigure : styles.wideFigure}
          />
        ))}
      </View>
      <FieldMessage error={problems} />
    </>
  );
};

export default FigureRow;
