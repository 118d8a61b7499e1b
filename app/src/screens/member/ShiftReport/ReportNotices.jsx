import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import Notice from '@/components/molecules/Notice/Notice';
import StaleNotice, { isOffline } from '@/components/molecules/StaleNotice/StaleNotice';
import { useIfStillToday } from '@/data/home';
import AfterDayEnd from '@/features/shift/AfterDayEnd';
import FinishedBy from '@/features/shift/FinishedBy';
import Reopened from '@/features/shift/Reopened';
import SinceSubmit from '@/features/shift/SinceSubmit';
import { useIsManager, useScope } from '@/session/store';
import OwnFindings from './OwnFindings';

const WhyReadOnly = ({ report }) => {
  const isManager = useIsManager();
  if (report.status === 'submitted') {
    return (
      <Notice
        tone="good"
        title={t('Submitted {time}', { time: report.submittedAtLabel })}
        message={
          isManager
            ? t('It is read-only now. To change it, reopen it from the store report.')
            : t('It is read-only now. To change it, ask a manager to reopen it.')
        }
      />
    );
  }
  if (report.status !== 'locked') return null;
  return (
    <Notice
      tone="neutral"
      icon="lock-closed"
      title={t('This day is locked')}
      message={
        report.submittedAt
          ? t('Submitted {time}. It is read-only for good.', { time: report.submittedAtLabel })
          : t('This report was not submitted, so its figures do not count. It is read-only for good.')
      }
    />
  );
};

const Offline = ({ query }) =>
  query.isError && isOffline(query) ? (
    <Notice
      tone="waiting"
      icon="cloud-offline-outline"
      title={t('No connection')}
      message={[
        t('What you type is kept on this phone and syncs by itself.'),
        query.data
          ? t('Payout is as last loaded, with this phone’s cashouts since.')
          : t('Payout and Final show once your cashouts have loaded.'),
      ].join(' ')}
    />
  ) : (
    <StaleNotice query={query} />
  );

const ReportNotices = ({ query, onChooseDate }) => {
  const report = query.data;
  const isOwn = report?.staffId === useScope().userId;
  const today = useIfStillToday(report?.today);
  return (
    <>
      <Offline query={query} />
      {report && (
        <>
          <WhyReadOnly report={report} />
          <FinishedBy report={report} />
          <Reopened report={report} />
          <SinceSubmit report={report} />
          {onChooseDate && report.businessDate !== today && (
            <Notice
              icon="calendar-outline"
              title={t('This is the report for {date}', { date: formatDate(report.businessDate, 'long') })}
              action={today && { label: t('Open today’s report'), onPress: () => onChooseDate(today) }}
            />
          )}
          <AfterDayEnd report={report} />
          {isOwn && report.submittedAt && <OwnFindings date={report.businessDate} />}
        </>
      )}
    </>
  );
};

export default ReportNotices;
