import { MAX_IMPORT_ROWS } from '@store-staff/core/limits';
import Button from '@/components/atoms/Button/Button';
import Text from '@/components/atoms/Text/Text';
import Notice from '@/components/molecules/Notice/Notice';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { useShareCsv } from '@/data/exports';
import { formatCount } from './wording';

const Start = () => {
  const share = useShareCsv();
  return (
    <>
      <SectionCard title="Import">
        <Text>
          Choose an .xlsx or CSV file of up to {formatCount(MAX_IMPORT_ROWS)} rows, with the headings Name and
          Phone above those columns.
        </Text>
        <Text tone="muted">You see a preview first. Customers who are already here are never changed.</Text>
      </SectionCard>
      <SectionCard title="Export">
        <Text>Every customer’s name, phone and note, in a file that can be imported again.</Text>
        {share.isError && <Notice tone="bad" title="The file was not shared" message={share.error.message} />}
        <Button
          variant="soft"
          icon="share-outline"
          label="Share CSV"
          busy={share.isPending}
          busyLabel="Preparing…"
          onPress={() => share.mutate({ sheet: 'customers' })}
        />
      </SectionCard>
    </>
  );
};

export default Start;
