import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCustomer } from '@/data/customers';
import { useCounter } from '@/features/payout/useCounter';

/** Hands the counter a link's `customerId`, and then that customer. */
export const useLinkedCustomer = (customerId) => {
  const navigation = useNavigation();
  const counter = useCounter();
  const { data: customer, error } = useCustomer(customerId);

  useEffect(() => {
    if (customerId) counter.linkCustomer(customerId);
  }, [counter, customerId]);

  useEffect(() => {
    if (!customerId || !(customer || error)) return;
    if (customer) counter.customerLoaded(customer);
    else counter.linkFailed();
    navigation.setParams({ customerId: undefined });
  }, [counter, customer, customerId, error, navigation]);
};
