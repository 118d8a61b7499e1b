import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@store-staff/core/language';
import { voucherCodeForm } from '@store-staff/core/schemas/vouchers';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Row from '@/components/atoms/Row/Row';
import FormField from '@/components/molecules/FormField/FormField';
import PayNotice from '@/features/payout/PayNotice';
import Sheet from './Sheet';

/** Without `onCancel` it is the only way in, and leaves the keyboard down so that the reason can be read. */
const CodeSheet = ({ start = '', onEnter, onCancel }) => {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(voucherCodeForm),
    defaultValues: { code: start },
  });
  const submit = handleSubmit(({ code }) => {
    Keyboard.dismiss();
    onEnter(code);
  });

  return (
    <Sheet
      footer={
        <>
          <Row equal>
            {onCancel && <Button variant="outline" label={t('Cancel')} onPress={onCancel} />}
            <Button
              variant={onCancel || formState.isDirty ? 'primary' : 'outline'}
              label={t('Look up')}
              onPress={submit}
            />
          </Row>
          <PayNotice place="scanner" to={1} />
        </>
      }
    >
      <FormField
        control={control}
        name="code"
        label={t('Voucher code')}
        placeholder="XXXX XXXX XXXX"
        autoFocus={Boolean(onCancel)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        submitBehavior="submit"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
};

export default CodeSheet;
