import { t } from '@store-staff/core/language';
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
      <SectionCard title={t('Import')}>
        <Text>
          {t(
            'Choose an .xlsx or CSV file of up to {max} rows, with the headings Name and Phone above those columns.',
            { max: formatCount(MAX_IMPORT_ROWS) },
          )}
        </Text>
        <Text tone="muted">
          {t('You see a preview first. Customers who are already here are never changed.')}
        </Text>
      </SectionCard>
      <SectionCard title={t('Export')}>
        <Text>{t('Every customer’s name, phone and note, in a file that can be imported again.')}</Text>
        {share.isError && (
          <Notice tone="bad" title={t('The file was not shared')} message={share.error.message} />
        )}
        <Button
          variant="soft"
          icon="share-outline"
          label={t('Share CSV')}
          busy={share.isPending}
          busyLabel={t('Preparing…')}
          onPress={() => share.mutate({ sheet: 'customers' })}
        />
      </SectionCard>
    </>
  );
};

export default Start;
