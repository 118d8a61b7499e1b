import { t } from '@store-staff/core/language';
import { figuresOfMachine } from '@store-staff/core/readings';
import { useMemo } from 'react';
import { View } from 'react-native';
import Card from '@/components/atoms/Card/Card';
import Pill from '@/components/atoms/Pill/Pill';
import Text from '@/components/atoms/Text/Text';
import { fieldsOfMachine } from '@/features/drafts/logic/kinds';
import { memoPerLanguage } from '@/hooks/language';
import FigureRow from './FigureRow';
import MachineFoot from './MachineFoot';
import Meters from './Meters';
import { styles } from './styles';
import { useMachineEntry } from './useMachineEntry';

const Amounts = ({ draft, chain, machine, isMissing }) => {
  const names = useMemo(
    () => figuresOfMachine(machine).map((figure) => fieldsOfMachine(machine.id).amounts[figure]),
    [machine],
  );
  return (
    <FigureRow
      draft={draft}
      chain={chain}
      names={names}
      owner={machine.label}
      required={isMissing ? names : []}
    />
  );
};

/** `card` is `{ draft, chain, machine, readsMeters }`. */
const MachineCard = ({ showsMissing, style, ...card }) => {
  const { machine } = card;
  const { kind, isMissing, isInvalid } = useMachineEntry(card, (entry) => ({
    kind: entry.kind,
    isMissing: showsMissing && entry.isMissing,
    isInvalid: showsMissing && entry.toFix.length > 0,
  }));

  return (
    <Card role="group" aria-label={machine.label} invalid={isInvalid} style={[styles.machine, style]}>
      <View style={styles.machineHead}>
        <Text weight="bold" tone="title" style={styles.machineName}>
          {machine.label}
        </Text>
        {!machine.active && (
          <Pill
            label={machine.deactivatedSince ? t('Deactivated since') : t('machine|Deactivated')}
            icon="remove-circle-outline"
          />
        )}
        {machine.addedSince && <Pill label={t('Added since')} icon="add-circle-outline" />}
        {isMissing && <Pill tone="bad" label={t('Reading missing')} />}
      </View>
      {kind === 'amounts' ? (
        <Amounts {...card} isMissing={isMissing} />
      ) : (
        <Meters {...card} kind={kind} showsMissing={showsMissing} />
      )}
      <MachineFoot {...card} kind={kind} />
    </Card>
  );
};

export default memoPerLanguage(MachineCard);
