import { formatPhone } from '@store-staff/core/text';
import { memo, useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Line from '@/components/molecules/Line/Line';
import RowContent from '@/components/molecules/RowContent/RowContent';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import SettingsRow from '@/components/molecules/SettingsRow/SettingsRow';
import { formatCount } from './wording';

const PROBLEMS_AT_A_TIME = 50;

const joined = (...parts) => parts.filter(Boolean).join(' · ');

const Problems = ({ problems }) => {
  const [shownCount, setShownCount] = useState(PROBLEMS_AT_A_TIME);
  return (
    <SectionCard flush title="Rows that cannot be read" testID="import-problems">
      {problems.slice(0, shownCount).map(({ row, name, phone, message }) => (
        <SettingsRow key={row} title={joined(`Row ${row}`, name, phone)} subtitle={message} />
      ))}
      {problems.length > shownCount && (
        <Button
          variant="link"
          label="Show more"
          onPress={() => setShownCount(shownCount + PROBLEMS_AT_A_TIME)}
        />
      )}
    </SectionCard>
  );
};

/** What an import would do or, with `isDone`, what it did. */
const Outcome = ({ fileName, outcome: { added, existing, problems, columns, sample }, isDone }) => (
  <>
    <SectionCard title={isDone ? 'Result' : 'Preview'} testID="import-counts">
      <RowContent
        icon="document-text-outline"
        title={fileName}
        subtitle={`Columns read: ${columns.join(', ')}`}
      />
      <Line label="Already here, or listed twice" value={formatCount(existing)} />
      <Line
        label="Cannot be read"
        hint={problems.length > 0 && 'Correct these in the file, then import it again.'}
        value={formatCount(problems.length)}
        tone={problems.length > 0 ? 'bad' : undefined}
      />
      <Line total label={isDone ? 'Added' : 'Will be added'} value={formatCount(added)} />
    </SectionCard>
    {!isDone && sample.length > 0 && (
      <SectionCard title="The first new customers">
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

export default memo(Outcome);
