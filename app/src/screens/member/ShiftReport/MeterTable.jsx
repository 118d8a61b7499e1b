import { t } from '@store-staff/core/language';
import { figureLabels, meterLabels } from '@store-staff/core/messages';
import { figuresOfMachine } from '@store-staff/core/readings';
import { View } from 'react-native';
import Text from '@/components/atoms/Text/Text';
import DraftMoneyField from '@/features/drafts/DraftMoneyField';
import { fieldsOfMachine, writeText } from '@/features/drafts/logic/kinds';
import { PARTS_OF_KIND } from '@/features/drafts/logic/machineEntry';
import { fieldLabel } from '@/features/drafts/wording';
import { memoPerLanguage } from '@/hooks/language';
import { styles } from './styles';
import { useMachineEntry } from './useMachineEntry';

const headingOf = (part) => meterLabels[part] ?? t('This shift');

// Any larger, and two of the longest totals would not fit side by side on a narrow phone.
const TEXT_SCALE = 1.1;

/** A total that is followed shows as the placeholder, so typing corrects it and erasing brings it back. */
const followedText = ({ machine, typed, reading }, part, figure) => {
  if (part === 'metersBefore') return writeText(machine.lastReading?.meters[figure]);
  return part === 'metersNow' && typed.noActivity ? writeText(reading.metersBefore?.[figure]) : '';
};

const Box = ({ part, figure, showsMissing, isBack, ...card }) => {
  const { draft, chain, machine } = card;
  const name = fieldsOfMachine(machine.id)[part][figure];
  const { placeholder, isBlank } = useMachineEntry(card, (entry) => ({
    placeholder: followedText(entry, part, figure),
    isBlank: showsMissing && entry.blank.includes(name),
  }));
  return (
    <DraftMoneyField
      draft={draft}
      chain={chain}
      name={name}
      variant="compact"
      accessibleLabel={fieldLabel(name, [machine])}
      placeholder={placeholder}
      quiet={part === 'metersBefore' && placeholder !== ''}
      maxFontSizeMultiplier={TEXT_SCALE}
      outlineOnly
      isWrong={isBlank || isBack}
      style={styles.slimFigure}
    />
  );
};

/** A row for each figure, as on a paper sheet. `back` names the Nows that are marked as too low. */
const MeterTable = ({ kind, back, ...card }) => (
  <>
    <View aria-hidden style={styles.meterRow}>
      <View style={styles.meterLabel} />
      {PARTS_OF_KIND[kind].map((part) => (
        <Text
          key={part}
          variant="caption"
          tone="muted"
          align="right"
          scaleLimit={TEXT_SCALE}
          style={styles.meterHeading}
        >
          {headingOf(part)}
        </Text>
      ))}
    </View>
    {figuresOfMachine(card.machine).map((figure) => (
      <View key={figure} style={styles.meterRow}>
        <Text aria-hidden variant="caption" tone="muted" scaleLimit={TEXT_SCALE} style={styles.meterLabel}>
          {figureLabels[figure]}
        </Text>
        {PARTS_OF_KIND[kind].map((part) => (
          <Box
            key={part}
            {...card}
            part={part}
            figure={figure}
            isBack={back.includes(fieldsOfMachine(card.machine.id)[part][figure])}
          />
        ))}
      </View>
    ))}
  </>
);

export default memoPerLanguage(MeterTable);
