import { reworded, t } from '@store-staff/core/language';
import { formatPhone } from '@store-staff/core/text';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Line from '@/components/molecules/Line/Line';
import RowContent from '@/components/molecules/RowContent/RowContent';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import SettingsRow from '@/components/molecules/SettingsRow/SettingsRow';
import { memoPerLanguage } from '@/hooks/language';
import { formatCount } from './wording';

const PROBLEMS_AT_A_TIME = 50;

const joined = (...parts) => parts.filter(Boolean).join(' · ');

const Problems = ({ problems }) => {
  const [shownCount, setShownCount] = useState(PROBLEMS_AT_A_TIME);
  return (
    <SectionCard flush title={t('Rows that cannot be read')} testID="import-problems">
      {problems.slice(0, shownCount).map(({ row, name, phone, message }) => (
        <SettingsRow
          key={row}
          title={joined(t('Row {row}', { row }), name, phone)}
          subtitle={reworded(message)}
        />
      ))}
      {problems.length > shownCount && (
        <Button
          variant="link"
          label={t('Show more')}
          onPress={() => setShownCount(shownCount + PROBLEMS_AT_A_TIME)}
        />
      )}
    </SectionCard>
  );
};

/** What an import would do or, with `isDone`, what it did. */
const Outcome = ({ fileName, outcome: { added, existing, problems, columns, sample }, isDone }) => (
  <>
    <SectionCard title={isDone ? t('Result') : t('Preview')} testID="import-counts">
      <RowContent
        icon="document-text-outline"
        title={fileName}
        subtitle={t('Columns read: {columns}', { columns: columns.join(', ') })}
      />
      <Line label={t('Already here, or listed twice')} value={formatCount(existing)} />
      <Line
        label={t('Cannot be read')}
        hint={problems.length > 0 && t('Correct these in the file, then import it again.')}
        value={formatCount(problems.length)}
        tone={problems.length > 0 ? 'bad' : undefined}
      />
      <Line total label={isDone ? t('Added') : t('Will be added')} value={formatCount(added)} />
    </SectionCard>
    {!isDone && sample.length > 0 && (
      <SectionCard title={t('The first new customers')}>
        {sample.map(({ name, phone, note }) => (
          <RowContent
            key={name + phone}
            avatarName={name}
            title={name}
            subtitle={joined(formatPhone(phone), note)}
          />
        ))}
      </SectionCard>
    )}
    {problems.length > 0 && <Problems problems={problems} />}
  </>
);

export default memoPerLanguage(Outcome);
