import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import { View } from 'react-native';
import Text from '@/components/atoms/Text/Text';
import Notice from '@/components/molecules/Notice/Notice';
import { shownField } from '@/features/drafts/logic/draft';
import { NOTE } from '@/features/drafts/logic/kinds';
import { useDraftState } from '@/features/drafts/useDraft';
import DrawerTerms, { DrawerVerdict } from '@/features/shift/DrawerTerms';
import FinalTerms from '@/features/shift/FinalTerms';
import MeterJumps from '@/features/shift/MeterJumps';
import { styles } from './styles';
import { useFigures } from './useFigures';

/** Every term of what Submit will store, under whatever its author should know first. */
const Review = ({ draft, sheet, report, jumps }) => {
  const figures = useFigures(draft, sheet, report);
  const note = useDraftState(draft, (state) => shownField(state.draft, NOTE).value);
  const { settings } = sheet;
  const { pendingCents } = report.cashouts;
  // It can be longer than its dialog, and a keyboard scrolls only what takes the focus.
  return (
    <View tabIndex={settings.countsDrawer ? 0 : undefined} style={styles.review}>
      <MeterJumps jumps={jumps} report={report} />
      {settings.countsDrawer && (
        <>
          <DrawerVerdict figures={figures} settings={settings} cashouts={report.cashouts} />
          <DrawerTerms figures={figures} settings={settings} />
          <Text variant="label" tone="muted" style={styles.reviewPart}>
            {t('How Final adds up')}
          </Text>
        </>
      )}
      <FinalTerms figures={figures} settings={settings} />
      {pendingCents > 0 && (
        <Notice
          tone="waiting"
          message={t('{amount} is pending. Payout follows if it is approved.', {
            amount: formatMoney(pendingCents),
          })}
        />
      )}
      {note ? <Text tone="muted">{t('Note: {note}', { note })}</Text> : null}
    </View>
  );
};

export default Review;
