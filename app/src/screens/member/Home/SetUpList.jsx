import { useNavigation } from '@react-navigation/native';
import { msg, t, translated } from '@store-staff/core/language';
import Button from '@/components/atoms/Button/Button';
import Divider from '@/components/atoms/Divider/Divider';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import SettingsRow from '@/components/molecules/SettingsRow/SettingsRow';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { useDismissSetUp } from '@/data/home';

const STEPS = translated([
  {
    name: 'machines',
    screen: 'Machines',
    icon: 'hardware-chip-outline',
    title: msg('Add this store’s machines'),
    subtitle: msg('Shift reports ask for their IN and OUT'),
  },
  {
    name: 'settings',
    screen: 'Settings',
    icon: 'options-outline',
    title: msg('Say how the store works'),
    subtitle: msg('The day’s end, meters and the drawer'),
  },
  {
    name: 'staff',
    screen: 'Staff',
    icon: 'person-add-outline',
    title: msg('Invite your staff'),
    subtitle: msg('They pay out from their own phones'),
  },
  {
    name: 'customers',
    screen: 'Customers',
    icon: 'people-outline',
    title: msg('Add your customers'),
    subtitle: msg('One by one, or from a spreadsheet'),
  },
]);

/** A new store's first steps. `done` has a flag for each. */
const SetUpList = ({ done }) => {
  const navigation = useNavigation();
  const dismiss = useDismissSetUp();
  const left = STEPS.filter(({ name }) => !done[name]);
  return (
    <SectionCard
      flush
      title={t('Get the store ready')}
      right={t('{done} of {all} done', { done: STEPS.length - left.length, all: STEPS.length })}
    >
      {left.map(({ name, screen, ...row }) => (
        <SettingsRow key={name} {...row} onPress={() => navigation.navigate(screen)} />
      ))}
      <Divider />
      <Button
        variant="link"
        label={t('Hide this list')}
        busy={dismiss.isPending}
        onPress={() => dismiss.mutate(undefined, { onError: ({ message }) => showToast(message, 'info') })}
      />
    </SectionCard>
  );
};

export default SetUpList;
