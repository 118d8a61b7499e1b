import { msg, t, translated } from '@store-staff/core/language';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Text from '@/components/atoms/Text/Text';
import ChoiceGroup from '@/components/molecules/ChoiceGroup/ChoiceGroup';
import Notice from '@/components/molecules/Notice/Notice';
import Screen from '@/components/molecules/Screen/Screen';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { useShareCsv } from '@/data/exports';
import PeriodFilter from '@/features/period/PeriodFilter';
import { useStore } from '@/session/store';

const SHEETS = translated([
  {
    value: 'days',
    label: msg('Days'),
    icon: 'calendar-outline',
    about: msg('A row for each day, with its figures, Profit, Final and whether it is locked.'),
  },
  {
    value: 'shifts',
    label: msg('Shifts'),
    icon: 'people-outline',
    about: msg('A row for each person and day, with their IN, OUT, Payout and Final.'),
  },
  {
    value: 'cashouts',
    label: msg('Cashouts'),
    icon: 'cash-outline',
    about: msg('A row for each cashout, pending and rejected ones too. It holds customers’ names.'),
  },
  {
    value: 'machines',
    label: msg('Machines'),
    icon: 'hardware-chip-outline',
    about: msg('A row for each machine and day, with its IN, OUT and net.'),
  },
  {
    value: 'vouchers',
    label: msg('Vouchers'),
    icon: 'qr-code-outline',
    about: msg('A row for each voucher issued or redeemed. It holds no code that can still be paid.'),
  },
]);

const ExportForm = ({ period }) => {
  const store = useStore();
  const [sheet, setSheet] = useState(SHEETS[0].value);
  const share = useShareCsv();
  const { from, to, problem } = period;

  return (
    <Screen
      narrow
      title={t('Export CSV')}
      subtitle={store.name}
      footer={
        <>
          {share.isError && !problem && (
            <Notice tone="bad" title={t('The file was not shared')} message={share.error.message} />
          )}
          <Button
            icon="share-outline"
            label={t('Share CSV')}
            busy={share.isPending}
            busyLabel={t('Preparing…')}
            disabled={Boolean(problem)}
            onPress={() => share.mutate({ sheet, from, to })}
          />
        </>
      }
    >
      <PeriodFilter period={period} />
      <SectionCard title={t('Records')}>
        <ChoiceGroup label={t('Records')} options={SHEETS} value={sheet} onChange={setSheet} />
        <Text tone="muted">{SHEETS.find(({ value }) => value === sheet).about}</Text>
      </SectionCard>
    </Screen>
  );
};

export default ExportForm;
