import { collapseSpaces } from '@store-staff/core/text';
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
import { styles } from './styles';

const Matches = ({ text, limit, onChoose, onAdd }) => {
  const search = useCustomerSearch(text);
  const lineOf = useCustomerLine();
  const customers = search.data;

  if (!customers && search.isError) {
    return (
      <Notice
        tone="waiting"
        icon="cloud-offline-outline"
        title={search.error.message}
        message="Customers cannot be searched right now."
        action={{ label: 'Try again', onPress: () => search.refetch() }}
      />
    );
  }
  if (!customers)
    return <ActivityIndicator color={colors.brand} aria-label="Searching" style={styles.match} />;

  return (
    <View role="group" aria-label="Matching customers">
      {customers.slice(0, limit).map((customer) => (
        <Touchable key={customer.id} onPress={() => onChoose(customer)} style={styles.match}>
          <RowContent avatarName={customer.name} title={customer.name} subtitle={lineOf(customer)} />
        </Touchable>
      ))}
      {(customers.length === 0 || customers.length > limit) && (
        <Text tone="muted" style={styles.remark}>
          {customers.length === 0 ? 'No customer matches.' : 'More match. Type more of the name or number.'}
        </Text>
      )}
      <Button
        variant="soft"
        icon="person-add-outline"
        label={`Add “${shortName(collapseSpaces(text))}”`}
        onPress={onAdd}
        style={styles.add}
      />
    </View>
  );
};

export default Matches;
