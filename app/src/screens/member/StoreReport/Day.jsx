import { useNavigation } from '@react-navigation/native';
import { addDays } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import IconButton from '@/components/atoms/IconButton/IconButton';
import DatePicker from '@/components/molecules/DatePicker/DatePicker';
import Notice from '@/components/molecules/Notice/Notice';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import StaleNotice from '@/components/molecules/StaleNotice/StaleNotice';
import { useIfStillToday } from '@/data/home';
import EventsCard from '@/features/day/EventsCard';
import FindingsCard from '@/features/day/FindingsCard';
import { dayTitle } from '@/features/day/labels';
import ReopenDialog from '@/features/day/ReopenDialog';
import { useOpenDay } from '@/features/day/useOpenDay';
import DraftNotices from '@/features/drafts/DraftNotices';
import NextBar from '@/features/drafts/NextBar';
import SyncBadge from '@/features/drafts/SyncBadge';
import { STORE_REPORT, useDraft, useDraftValues } from '@/features/drafts/useDraft';
import { useFieldChain } from '@/features/drafts/useFieldChain';
import { useServerAnswer } from '@/hooks/useServerAnswer';
import Actions from './Actions';
import Columns from './Columns';
import { FIELD_ORDER, isFigure, shownTotals } from './figures';
import Hero, { useRecentAhead } from './Hero';
import Note from './Note';
import PrintDialog from './PrintDialog';
import RunningProfit from './RunningProfit';
import ShiftsCard from './ShiftsCard';
import Standing from './Standing';
import Summary from './Summary';
import { useSubmit } from './useSubmit';

const nearnessOf = (date, today) => ({ [today]: t('today'), [addDays(today, -1)]: t('yesterday') })[date];

/** True while there is no report to show and the server has not refused the date either. */
const useIsUnanswered = (query) => {
  const isSilent = useServerAnswer(query) === 'silent';
  // Remembered, since each retry clears the error of a query that has no data.
  const [wasRefused, setRefused] = useState(false);
  if (query.isError && query.error.status === 400 && !wasRefused) setRefused(true);
  return isSilent && !wasRefused && !query.data;
};

const Day = ({ date }) => {
  const navigation = useNavigation();
  const query = useOpenDay(date);
  useRecentAhead(date);
  const report = query.data;
  const isUnanswered = useIsUnanswered(query);
  const draft = useDraft(STORE_REPORT, date, report);
  const chain = useFieldChain(FIELD_ORDER, isFigure);
  const typed = useDraftValues(draft, FIELD_ORDER);
  const totals = shownTotals(report, typed);
  const submission = useSubmit({ draft, chain, query, typed, totals });
  const [dialog, setDialog] = useState(null);

  const closeDialog = () => setDialog(null);
  const hasForm = Boolean(report) || isUnanswered;
  const hasTyped = FIELD_ORDER.some((name) => typed[name] !== null);
  const isCurrent = Boolean(useIfStillToday(report?.today)) && !query.isError;
  const title = [dayTitle(date, report?.today), isCurrent && nearnessOf(date, report.today)]
    .filter(Boolean)
    .join(' · ');

  const footer = (
    <>
      {submission.failure && <Notice tone="bad" title={submission.failure} />}
      {submission.surprise && (
        <Notice
          tone="waiting"
          title={t('Submitted with newer shift figures')}
          message={submission.surprise}
        />
      )}
      <NextBar draft={draft} chain={chain} middle={<RunningProfit cents={totals.profitCents} />}>
        <Actions
          date={date}
          status={report?.status}
          submission={submission}
          onReopen={() => setDialog('reopen')}
          onPrint={() => setDialog('print')}
        />
      </NextBar>
    </>
  );

  return (
    <Screen
      title={t('Store Report')}
      subtitle={title}
      subtitleLabel={t('{title}. Change date', { title })}
      onSubtitlePress={() => setDialog('date')}
      right={
        report && (
          <IconButton
            tone="inverse"
            icon="share-outline"
            label={t('Print, share or export')}
            onPress={() => setDialog('print')}
          />
        )
      }
      footer={hasForm && footer}
      onRefresh={query.refetch}
      {...chain.screenProps}
    >
      {report && <StaleNotice query={query} />}
      {isUnanswered && (
        <Notice
          tone="waiting"
          icon="cloud-offline-outline"
          title={t('No answer from the server')}
          message={t(
            'What you type is kept on this phone. The shifts and totals follow when the connection is back.',
          )}
        />
      )}
      <DraftNotices draft={draft} holdsDialog={dialog !== null} />
      {hasForm ? (
        <Columns
          first={
            <>
              <Hero
                report={report}
                date={date}
                totals={totals}
                badge={(report || hasTyped) && <SyncBadge draft={draft} />}
              />
              {report && <FindingsCard findings={report.findings} />}
              {report && <Standing report={report} />}
              {report && <ShiftsCard shifts={report.shifts} />}
            </>
          }
          second={
            <>
              <Summary
                date={date}
                report={report}
                totals={totals}
                draft={draft}
                chain={chain}
                bankStartProblem={submission.bankStartProblem}
              />
              <Note report={report} draft={draft} chain={chain} />
              {report && <EventsCard report={report} />}
              {report?.lock && (
                <Button
                  variant="link"
                  icon="time-outline"
                  label={t('Audit trail')}
                  onPress={() => navigation.navigate('AuditTrail', { date })}
                />
              )}
            </>
          }
        />
      ) : (
        <QueryState query={query} />
      )}

      <DatePicker
        visible={dialog === 'date'}
        value={date}
        max={isCurrent ? report.today : undefined}
        onPick={(picked) => navigation.setParams({ date: picked })}
        onClose={closeDialog}
      />
      {dialog === 'reopen' && (
        <ReopenDialog
          date={date}
          reports={{ storeReport: true, version: report.version }}
          title={t('Reopen the store report?')}
          message={t(
            'It becomes a draft with its figures kept, and needs submitting again before the day can be locked. Shift reports stay as they are.',
          )}
          hint={t('Other managers see this on the report.')}
          onClose={closeDialog}
        />
      )}
      {dialog === 'print' && (
        <PrintDialog
          report={report}
          hasUnsentFigures={FIELD_ORDER.some((name) => typed[name] !== report[name])}
          onExport={() => {
            closeDialog();
            navigation.navigate('Exports', { from: date, to: date });
          }}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
};

export default Day;
