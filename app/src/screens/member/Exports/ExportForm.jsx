import { formatDate } from '@store-staff/core/dates';
import { dateRangeSchema } from '@store-staff/core/schemas/reports';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Chip from '@/components/atoms/Chip/Chip';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import ChoiceGroup from '@/components/molecules/ChoiceGroup/ChoiceGroup';
import DatePicker from '@/components/molecules/DatePicker/DatePicker';
import Line from '@/components/molecules/Line/Line';
import Notice from '@/components/molecules/Notice/Notice';
import Screen from '@/components/molecules/Screen/Screen';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { useShareCsv } from '@/data/exports';
import { useStore } from '@/session/store';
import { usualRanges } from './ranges';

const SHEETS = [
  {
    value: 'days',
    label: 'Days',
    icon: 'calendar-outline',
    about: 'A row for each day, with its figures, Profit, Final and whether it is locked.',
  },
  {
    value: 'shifts',
    label: 'Shifts',
    icon: 'people-outline',
    about: 'A row for each shift report, with its IN, OUT, Payout and Final.',
  },
  {
    value: 'cashouts',
    label: 'Cashouts',
    icon: 'cash-outline',
    about: 'A row for each cashout, pending and rejected ones too. It holds customers’ names.',
  },
];

const END_LABELS = { from: 'First day', to: 'Last day' };

const ExportForm = ({ today, firstRange }) => {
  const store = useStore();
  const ranges = usualRanges(today);
  const [sheet, setSheet] = useState(SHEETS[0].value);
  const [{ from, to }, setRange] = useState(() => dateRangeSchema.safeParse(firstRange).data ?? ranges[0]);
  const [endToPick, setEndToPick] = useState(null);
  const share = useShareCsv();
  const range = { from, to };
  const rangeProblem = dateRangeSchema.safeParse(range).error?.issues[0].message;

  return (
    <Screen
      narrow
      title="Export CSV"
      subtitle={store.name}
      footer={
        <>
          {rangeProblem ? <Notice tone="bad" title={rangeProblem} /> : null}
          {share.isError && !rangeProblem && (
            <Notice tone="bad" title="The file was not shared" message={share.error.message} />
          )}
          <Button
            icon="share-outline"
            label="Share CSV"
            busy={share.isPending}
            busyLabel="Preparing…"
            onPress={() => !rangeProblem && share.mutate({ sheet, from, to })}
          />
        </>
      }
    >
      <SectionCard title="Records">
        <ChoiceGroup label="Records" options={SHEETS} value={sheet} onChange={setSheet} />
        <Text tone="muted">{SHEETS.find(({ value }) => value === sheet).about}</Text>
      </SectionCard>
      <SectionCard title="Dates">
        <Row wrap>
          {ranges.map((usual) => (
            <Chip
              key={usual.label}
              label={usual.label}
              selected={usual.from === from && usual.to === to}
              onPress={() => setRange(usual)}
            />
          ))}
        </Row>
        {Object.entries(END_LABELS).map(([end, label]) => (
          <Line
            key={end}
            label={label}
            value={formatDate(range[end], 'withYear')}
            onPress={() => setEndToPick(end)}
          />
        ))}
      </SectionCard>
      {endToPick && (
        <DatePicker
          title={END_LABELS[endToPick]}
          value={range[endToPick]}
          max={today}
          onPick={(date) => setRange({ ...range, [endToPick]: date })}
          onClose={() => setEndToPick(null)}
        />
      )}
    </Screen>
  );
};

export default ExportForm;
