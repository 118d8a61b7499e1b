import { useNavigation } from '@react-navigation/native';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import SettingsRow from '@/components/molecules/SettingsRow/SettingsRow';

const FindingsCard = ({ findings }) => {
  const navigation = useNavigation();
  if (findings.length === 0) return null;
  return (
    <SectionCard flush title="Worth a look" right={String(findings.length)}>
      {findings.map(({ title, detail, link }, index) => (
        <SettingsRow
          key={index}
          title={title}
          subtitle={detail}
          onPress={link && (() => navigation.navigate(...link))}
        />
      ))}
    </SectionCard>
  );
};

export default FindingsCard;
