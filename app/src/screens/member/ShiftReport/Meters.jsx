import { t } from '@store-staff/core/language';
import { figureLabels } from '@store-staff/core/messages';
import { useState } from 'react';
import { useStore } from 'zustand';
import Button from '@/components/atoms/Button/Button';
import FieldMessage from '@/components/atoms/FieldMessage/FieldMessage';
import Row from '@/components/atoms/Row/Row';
import { fieldsOfMachine, readText, splitField } from '@/features/drafts/logic/kinds';
import { useDraftFields, useIsReadOnly } from '@/features/drafts/useDraft';
import { boxLabel } from '@/features/drafts/wording';
import MeterNote from './MeterNote';
import MeterTable from './MeterTable';
import ResetDialog from './ResetDialog';
import { styles } from './styles';
import { useMachineEntry } from './useMachineEntry';

const describeBack = (name) =>
  t('{figure}: Now is below Before', { figure: figureLabels[splitField(name).figure] });

const WaysOut = ({ chain, machine, now, onReset }) => {
  const before = fieldsOfMachine(machine.id).metersBefore[splitField(now).figure];
  return (
    <Row wrap>
      <Button
        variant="soft"
        label={t('Correct Now')}
        onPress={() => chain.focus(now)}
        style={styles.wayOut}
      />
      <Button
        variant="soft"
        label={t('Correct Before')}
        onPress={() => chain.focus(before)}
        style={styles.wayOut}
      />
      <Button variant="soft" label={t('Meter reset or replaced')} onPress={onReset} style={styles.wayOut} />
    </Row>
  );
};

/** A machine's running totals, whatever is wrong with them, and where its Before comes from. */
const Meters = ({ kind, showsMissing, ...card }) => {
  const { draft, chain, machine } = card;
  const { all } = fieldsOfMachine(machine.id);
  const isReadOnly = useIsReadOnly(draft);
  const [isResetting, setResetting] = useState(false);
  const onReset = () => setResetting(true);

  // Every total is below its Before until its last digit is typed.
  const unfinished = useStore(chain.store, ({ isTyping, current }) =>
    isTyping && !showsMissing && all.includes(current) ? current : null,
  );
  const back = useMachineEntry(card, ({ goneBack }) => goneBack.filter((name) => name !== unfinished));
  const unreadable = useDraftFields(draft, all, (fields) =>
    fields.flatMap(({ text, value }, index) =>
      value === undefined ? `${boxLabel(all[index])}: ${readText(all[index], text).problem}` : [],
    ),
  );

  return (
    <>
      <MeterNote {...card} isReadOnly={isReadOnly} onReset={onReset} />
      <MeterTable {...card} kind={kind} showsMissing={showsMissing} back={back} />
      <FieldMessage error={[...unreadable, ...back.map(describeBack)].join('\n')} />
      {back.length > 0 && !isReadOnly && <WaysOut {...card} now={back[0]} onReset={onReset} />}
      {isResetting && <ResetDialog {...card} onClose={() => setResetting(false)} />}
    </>
  );
};

export default Meters;
