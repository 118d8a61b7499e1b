import { t } from '@store-staff/core/language';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Row from '@/components/atoms/Row/Row';
import Dialog from '@/components/molecules/Dialog/Dialog';
import Line from '@/components/molecules/Line/Line';
import Notice from '@/components/molecules/Notice/Notice';
import { useIsManager } from '@/session/store';
import { isClosed, refusalOf, unsyncedOf } from './logic/draft';
import { styles } from './styles';
import { useDraftState } from './useDraft';
import { fieldLabel, fieldValueLabel } from './wording';

const SHOWN_AT_FIRST = 8;

/** What the server would not take, in full, until its author lets it go. `children` are other ways to retry. */
const RefusedNotice = ({ draft, machines, children }) => {
  const state = useDraftState(draft, (whole) => whole);
  const [showsAll, setShowsAll] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const message = useIsManager()
    ? t('What you typed below is on this phone only and does not count.')
    : t('What you typed below is on this phone only and does not count. Show it to your manager.');
  const entries = unsyncedOf(state.draft);

  return (
    <Notice
      tone="bad"
      title={t('Not accepted: {message}', { message: refusalOf(state.draft)?.message })}
      message={message}
    >
      <View role="list" aria-label={t('Kept on this phone')} style={styles.refused}>
        {entries.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map(({ name, text, value }) => (
          <Line
            key={name}
            role="listitem"
            label={fieldLabel(name, machines)}
            value={fieldValueLabel(name, value, text)}
          />
        ))}
      </View>
      <Row wrap between>
        {!showsAll && entries.length > SHOWN_AT_FIRST && (
          <Button
            variant="link"
            label={t('Show all {count}', { count: entries.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
        {!isClosed(state.draft) && children}
        {!isClosed(state.draft) && (
          // A second refusal brings this notice back, and no connection leaves the draft waiting.
          <Button variant="link" label={t('Try again')} onPress={() => draft.saveNow().catch(() => {})} />
        )}
        <Button variant="dangerLink" label={t('Discard')} onPress={() => setAsking(true)} />
      </Row>
      <Dialog
        visible={isAsking}
        title={t('Discard what you typed?')}
        message={t('{count, plural, one {# field} other {# fields}} on this phone will be gone for good.', {
          count: entries.length,
        })}
        confirm={{ label: t('Discard'), variant: 'danger', onPress: () => draft.discard() }}
        closeLabel={t('Keep')}
        onClose={() => setAsking(false)}
      />
    </Notice>
  );
};

export default RefusedNotice;
