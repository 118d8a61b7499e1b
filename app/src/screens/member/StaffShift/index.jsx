import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Text from '@/components/atoms/Text/Text';
import Notice from '@/components/molecules/Notice/Notice';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { useStaffShift } from '@/data/shifts';
import ReopenDialog from '@/features/day/ReopenDialog';
import { useOpenDay } from '@/features/day/useOpenDay';
import { describeCashCount } from '@/features/drafts/wording';
import AfterDayEnd from '@/features/shift/AfterDayEnd';
import DrawerTerms, { DrawerVerdict } from '@/features/shift/DrawerTerms';
import FinalTerms from '@/features/shift/FinalTerms';
import FinishedBy from '@/features/shift/FinishedBy';
import MeterJumps from '@/features/shift/MeterJumps';
import NoteCard from '@/features/shift/NoteCard';
import PayoutTerms from '@/features/shift/PayoutTerms';
import Reopened from '@/features/shift/Reopened';
import SinceSubmit from '@/features/shift/SinceSubmit';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useViewport } from '@/hooks/useViewport';
import Evidence from './Evidence';
import Readings from './Readings';

const Standing = ({ report }) => {
  if (report.submittedAt) {
    const message =
      report.status === 'locked' ? t('The day is locked, so it cannot be reopened.') : undefined;
    return (
      <Notice
        tone="good"
        title={t('Submitted {time}', { time: report.submittedAtLabel })}
        message={message}
      />
    );
  }
  return (
    <Notice
      tone="waiting"
      title={report.id ? t('Not submitted') : t('No report was started')}
      message={
        report.id ? t('A draft does not count in the store report.') : t('Only their cashouts are on record.')
      }
    />
  );
};

/** A manager's view of anyone's shift report. */
const StaffShift = ({ navigation, route }) => {
  const { date, staffId, machineId } = route.params;
  const query = useStaffShift(date, staffId);
  const { data: day } = useOpenDay(date);
  const [isReopening, setReopening] = useState(false);
  const viewport = useViewport();
  const loaded = query.data;
  useRefetchOnFocus(query);

  const action = {
    submitted: {
      variant: 'outline',
      icon: 'arrow-undo-outline',
      label: t('Reopen'),
      onPress: () => setReopening(true),
    },
    draft: !loaded?.authorActive && {
      icon: 'create-outline',
      label: t('Finish this report'),
      onPress: () => navigation.navigate('FinishShift', { date, staffId }),
    },
  }[loaded?.status];

  return (
    <Screen
      narrow
      title={loaded?.staffName ?? t('Shift report')}
      subtitle={loaded && t('Shift report · {date}', { date: formatDate(date) })}
      onRefresh={query.refetch}
      {...viewport.screenProps}
      footer={action && <Button {...action} />}
    >
      <QueryState query={query}>
        {(report) => (
          <>
            <Standing report={report} />
            <FinishedBy report={report} />
            <Reopened report={report} />
            <SinceSubmit report={report} />
            <AfterDayEnd report={report} />
            <MeterJumps jumps={report.jumps} report={report} />
            {report.submittedAt && (
              <Evidence report={report} day={day} machineId={machineId} viewport={viewport} />
            )}
            <NoteCard report={report} />
            {report.submittedAt && report.settings.countsDrawer && (
              <SectionCard title={t('Drawer')} testID="drawer">
                <DrawerVerdict figures={report} settings={report.settings} cashouts={report.cashouts} />
                <DrawerTerms figures={report} settings={report.settings} />
                {report.cashCount && (
                  <Text variant="caption" tone="muted">
                    {describeCashCount(report.cashCount)}
                  </Text>
                )}
              </SectionCard>
            )}
            {report.id && (
              <SectionCard title={t('Final')}>
                <FinalTerms figures={report} settings={report.settings} />
              </SectionCard>
            )}
            <SectionCard title={t('Payout')}>
              <PayoutTerms report={report} bonusCents={report.bonusCents} payoutCents={report.payoutCents} />
            </SectionCard>
            {report.readings.length > 0 && <Readings report={report} viewport={viewport} />}
            {isReopening && (
              <ReopenDialog
                date={date}
                reports={{ staffIds: [staffId], shiftVersions: { [staffId]: report.version } }}
                title={t('Reopen this report?')}
                message={
                  report.authorActive
                    ? t(
                        'It returns to draft and leaves the store’s totals until {staffName} submits it again.',
                        { staffName: report.staffName },
                      )
                    : t(
                        '{staffName} is no longer active. It leaves the store’s totals until a manager finishes it.',
                        { staffName: report.staffName },
                      )
                }
                hint={
                  report.authorActive
                    ? t('{staffName} sees this on Home.', { staffName: report.staffName })
                    : t('It goes in the audit trail')
                }
                onClose={() => setReopening(false)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default StaffShift;
