import { t } from '@store-staff/core/language';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Screen from '@/components/molecules/Screen/Screen';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import CustomerPicker from '@/features/customers/CustomerPicker/CustomerPicker';
import LockedNotice from '@/features/payout/LockedNotice';
import { formProblemsOf } from '@/features/payout/logic/payouts';
import PayDialog from '@/features/payout/PayDialog';
import PayNotice from '@/features/payout/PayNotice';
import { useCounter, useCounterState } from '@/features/payout/useCounter';
import { useStore } from '@/session/store';
import AmountCard from './AmountCard';
import CustomerToday from './CustomerToday';
import TypeCard from './TypeCard';
import { useLinkedCustomer } from './useLinkedCustomer';

const TOP = { y: 0, animated: false };

const Cashout = ({ navigation, route }) => {
  const store = useStore();
  const counter = useCounter();
  const { customer, type, formCount } = useCounterState(({ form, formCount }) => ({
    customer: form.customer,
    type: form.type,
    formCount,
  }));
  const customerProblem = useCounterState((state) => formProblemsOf(state).customer);
  useLinkedCustomer(route.params?.customerId);

  const scrollRef = useRef(null);
  useEffect(() => {
    if (formCount > 0) scrollRef.current?.scrollTo(TOP);
  }, [formCount]);

  const searchRef = useRef(null);
  const amountRef = useRef(null);
  const textRef = useRef(null);
  const confirm = () => {
    if (counter.confirm()) return Keyboard.dismiss();
    const found = formProblemsOf(counter.getState());
    const field = (found.customer && searchRef) || (found.amount && amountRef) || textRef;
    field.current?.focus();
  };

  const moveOnToAmount = () => {
    amountRef.current?.focus();
    // Focusing scrolled to where the amount was, under the matches that are about to go.
    scrollRef.current?.scrollTo(TOP);
  };

  const chooseType = (value) =>
    value === 'voucher'
      ? navigation.navigate('Scanner', { customerId: customer?.id })
      : counter.edit({ type: value });

  return (
    <Screen
      narrow
      title={t('Cashout')}
      subtitle={store.name}
      scrollRef={scrollRef}
      footer={
        <>
          <PayNotice place="form" to={1} />
          <Button label={t('Confirm')} onPress={confirm} />
        </>
      }
    >
      <LockedNotice />
      <PayNotice place="form" from={1} />
      <SectionCard title={t('Customer')}>
        <CustomerPicker
          key={formCount}
          searchRef={searchRef}
          value={customer}
          onChange={counter.chooseCustomer}
          onFound={moveOnToAmount}
          error={customerProblem}
        />
      </SectionCard>
      {/* Before the type, so that a small phone keeps the customer and the amount above its keyboard. */}
      <AmountCard amountRef={amountRef} onSubmit={confirm} />
      <TypeCard type={type} onChange={chooseType} textRef={textRef} />
      {customer && <CustomerToday customer={customer} />}
      <PayDialog place="form" />
    </Screen>
  );
};

export default Cashout;
