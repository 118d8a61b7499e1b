import Button from '@/components/atoms/Button/Button';
import Card from '@/components/atoms/Card/Card';
import Text from '@/components/atoms/Text/Text';
import Notice from '@/components/molecules/Notice/Notice';
import Screen from '@/components/molecules/Screen/Screen';
import { styles } from './styles';

/** The frame of a `useGuestForm`: `above` and `intro`, the fields, `links` (Button props), `below`, and the action. */
const GuestForm = ({
  form,
  action,
  busyLabel,
  above,
  intro,
  links = [],
  below,
  children,
  ...screenProps
}) => (
  <Screen
    narrow
    footer={
      <>
        {form.problem ? <Notice tone="bad" message={form.problem} /> : null}
        <Button label={action} busyLabel={busyLabel} busy={form.isSubmitting} onPress={form.submit} />
      </>
    }
    {...screenProps}
  >
    {above}
    <Card style={styles.fields}>
      {intro ? <Text tone="muted">{intro}</Text> : null}
      {children}
    </Card>
    {links.filter(Boolean).map((link) => (
      <Button key={link.label} variant="link" style={styles.link} {...link} />
    ))}
    {below}
  </Screen>
);

export default GuestForm;
