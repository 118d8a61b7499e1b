import { t } from '@store-staff/core/language';
import { collapseSpaces } from '@store-staff/core/text';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import Notice from '@/components/molecules/Notice/Notice';
import RowContent from '@/components/molecules/RowContent/RowContent';
import { useCustomerSearch } from '@/data/customers';
import { colors } from '@/theme';
import { shortName } from '../shortName';
import { useCustomerLine } from '../useCustomerLine';
import { recentMatches } from './recent';
import { styles } from './styles';

const Unanswered = ({ search }) =>
  search.isError ? (
    <Notice
      tone="waiting"
      icon="cloud-offline-outline"
      title={search.error.message}
      message={t('Only recent customers can be found right now.')}
      action={{ label: t('Try again'), onPress: () => search.refetch() }}
    />
  ) : (
    <ActivityIndicator color={colors.brand} aria-label={t('Searching')} style={styles.match} />
  );

/** The server's answer only adds rows under the recent ones, so none moves under a finger. */
const Matches = ({ text, recent, limit, onChoose, onAdd }) => {
  const search = useCustomerSearch(text);
  const lineOf = useCustomerLine();
  const [recentAtFirstKey] = useState(recent);
  const early = recentMatches(recentAtFirstKey, text);
  const others = (search.data ?? []).filter(({ id }) => !early.some((customer) => customer.id === id));
  const customers = [...early, ...others];

  return (
    <View role="group" aria-label={t('Matching customers')}>
      {customers.slice(0, limit).map((customer) => (
        <Touchable key={customer.id} onPress={() => onChoose(customer)} style={styles.match}>
          <RowContent avatarName={customer.name} title={customer.name} subtitle={lineOf(customer)} />
        </Touchable>
      ))}
      {search.data ? (
        <>
          {(customers.length === 0 || customers.length > limit) && (
            <Text tone="muted" style={styles.remark}>
              {customers.length === 0
                ? t('No customer matches.')
                : t('More match. Type more of the name or number.')}
            </Text>
          )}
          <Button
            variant="soft"
            icon="person-add-outline"
            label={t('Add “{name}”', { name: shortName(collapseSpaces(text)) })}
            onPress={onAdd}
            style={styles.add}
          />
        </>
      ) : (
        <Unanswered search={search} />
      )}
    </View>
  );
};

export default Matches;
