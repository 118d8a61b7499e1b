import { BILLS, COINS, sumCashCount } from '@store-staff/core/drawer';
import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import { typedBillCount } from '@store-staff/core/schemas/reports';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import Dialog from '@/components/molecules/Dialog/Dialog';
import Line from '@/components/molecules/Line/Line';
import MoneyField from '@/components/molecules/MoneyField/MoneyField';
import { shownField } from '@/features/drafts/logic/draft';
import { CASH_COUNT, writeText } from '@/features/drafts/logic/kinds';
import { pieceLabel } from '@/features/drafts/wording';
import { maxScale } from '@/theme';
import { styles } from './styles';

const PIECES = [...BILLS, ...COINS];

const readCounts = (texts) => {
  const parsed = Object.entries(texts).map(([cents, text]) => [cents, typedBillCount.safeParse(text)]);
  return {
    cashCount: Object.fromEntries(
      parsed.filter(([, { data }]) => data > 0).map(([cents, { data }]) => [cents, data]),
    ),
    problem: parsed.find(([, { error }]) => error)?.[1].error.issues[0].message,
  };
};

const savedTexts = (draft) => {
  const saved = JSON.parse(shownField(draft.getState().draft, CASH_COUNT).value) ?? {};
  return Object.fromEntries(PIECES.map((cents) => [cents, String(saved[cents] ?? '')]));
};

/** Adds up bills and coins into Counted. Each count is kept in the draft, so a customer can interrupt it. */
const CashCounter = ({ draft, onClose }) => {
  const [texts, setTexts] = useState(() => savedTexts(draft));
  const inputs = useRef({});
  const { cashCount, problem } = readCounts(texts);
  const totalCents = sumCashCount(cashCount);

  const type = (cents, text) => {
    const typed = { ...texts, [cents]: text };
    const counted = readCounts(typed).cashCount;
    setTexts(typed);
    draft.edit({ [CASH_COUNT]: sumCashCount(counted) > 0 ? JSON.stringify(counted) : '' });
  };

  const finish = () => {
    if (problem) return;
    draft.edit({ countedCents: writeText(totalCents) });
    onClose();
  };

  const leave = (cents) => {
    const next = PIECES[PIECES.indexOf(cents) + 1];
    return next ? inputs.current[next].focus() : finish();
  };

  const column = (title, pieces) => (
    <View style={styles.counterColumn}>
      <Text variant="label" tone="muted" scaleLimit={maxScale.control}>
        {title}
      </Text>
      {pieces.map((cents) => (
        <View key={cents} style={styles.counterRow}>
          <Text aria-hidden variant="strong" numeric scaleLimit={1.2} style={styles.piece}>
            {pieceLabel(cents)}
          </Text>
          <MoneyField
            ref={(input) => {
              inputs.current[cents] = input;
            }}
            variant="compact"
            accessibleLabel={t('How many of {piece}', { piece: pieceLabel(cents) })}
            inputMode="numeric"
            enterKeyHint="next"
            placeholder="0"
            autoFocus={cents === PIECES[0]}
            blurOnSubmit={false}
            value={texts[cents]}
            error={!typedBillCount.safeParse(texts[cents]).success}
            onChangeText={(text) => type(cents, text)}
            onSubmitEditing={() => leave(cents)}
            style={styles.slimFigure}
          />
        </View>
      ))}
    </View>
  );

  return (
    <Dialog
      title={t('How many of each?')}
      error={problem}
      confirm={{
        label: t('Use {amount}', { amount: formatMoney(totalCents) }),
        disabled: Boolean(problem),
        onPress: finish,
      }}
      closeLabel={t('Later')}
      onClose={onClose}
    >
      <Row style={styles.counter}>
        {column(t('Bills'), BILLS)}
        {column(t('Coins'), COINS)}
      </Row>
      <Line total label={t('Counted')} {...(problem ? { value: '—' } : { cents: totalCents })} />
    </Dialog>
  );
};

export default CashCounter;
