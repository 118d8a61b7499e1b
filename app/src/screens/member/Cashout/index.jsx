import { cashoutTypeLabels } from '@store-staff/core/messages';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import Button from '@/components/atoms/Button/Button';
import ChoiceGroup from '@/components/molecules/ChoiceGroup/ChoiceGroup';
import Screen from '@/components/molecules/Screen/Screen';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { TYPE_ICONS } from '@/features/cashouts/cashoutLooks';
import CustomerPicker from '@/features/customers/CustomerPicker/CustomerPicker';
import LockedNotice from '@/features/payout/LockedNotice';
import PayDialog from '@/features/payout/PayDialog';
import PayNotice from '@/features/payout/PayNotice';
import { usePayFlow } from '@/features/payout/usePayFlow';
import { usePayoutEntry } from '@/features/webApp/openPayout';
import { useStore } from '@/session/store';
import AmountCard from './AmountCard';
import CustomerToday from './CustomerToday';
import { BLANK_FORM } from './formSchema';
import { useCashoutForm } from './useCashoutForm';

const TYPES = Object.entries(cashoutTypeLabels).map(([value, label]) => ({
  value,
  label,
  icon: TYPE_ICONS[value],
}));

const Cashout = ({ navigation, route }) => {
  const store = useStore();
  const scrollRef = useRef(null);
  const { control, handleSubmit, getValues, reset } = useCashoutForm(route.params?.customerId);
  const {
    field: { ref: searchRef, value: customer, onChange: setCustomer },
    fieldState: customerState,
  } = useController({ control, name: 'customer' });
  const { field: type } = useController({ control, name: 'type' });
  usePayoutEntry(Boolean(customer));

  const flow = usePayFlow({
    onSaved: (cashout, { wasJustSaved }) => {
      const chosen = getValues('customer');
      // A settle can find an old cashout while the next customer's is being typed.
      if (!wasJustSaved && chosen && chosen.id !== cashout.customerId) return;
      reset(BLANK_FORM);
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    },
  });

  const confirm = handleSubmit((form) => flow.confirm(form.request, { customer: form.customer }));

  const chooseType = (value) =>
    value === 'voucher' ? navigation.navigate('Scanner', { customerId: customer?.id }) : type.onChange(value);

  return (
    <Screen
      narrow
      title="Cashout"
      subtitle={store.name}
      scrollRef={scrollRef}
      footer={
        <>
          <PayNotice flow={flow} />
          <Button label="Confirm" onPress={confirm} />
        </>
      }
    >
      <LockedNotice />
      <SectionCard title="Customer">
        <CustomerPicker
          searchRef={searchRef}
          value={customer}
          onChange={setCustomer}
          error={customerState.error?.message}
        />
      </SectionCard>
      <SectionCard title="Type">
        <ChoiceGroup label="Type" options={TYPES} value={type.value} onChange={chooseType} />
      </SectionCard>
      <AmountCard control={control} needsReason={type.value === 'without_proof'} onSubmit={confirm} />
      {customer && <CustomerToday customer={customer} />}
      <PayDialog flow={flow} />
    </Screen>
  );
};

export default Cashout;
