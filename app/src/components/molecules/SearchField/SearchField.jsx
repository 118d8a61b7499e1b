import { t } from '@store-staff/core/language';
import { View } from 'react-native';
import Icon from '@/components/atoms/Icon/Icon';
import IconButton from '@/components/atoms/IconButton/IconButton';
import Input from '@/components/atoms/Input/Input';
import { maxScale } from '@/theme';
import { styles } from './styles';

const SearchField = ({ label, value, onChangeText, ...props }) => (
  <View style={styles.box}>
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      maxFontSizeMultiplier={maxScale.control}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      value={value}
      onChangeText={onChangeText}
      style={[styles.input, Boolean(value) && styles.clearable]}
      {...props}
    />
    <View style={styles.glass}>
      <Icon name="search-outline" tone="muted" />
    </View>
    {value ? (
      <IconButton
        icon="close-circle"
        label={t('Clear')}
        tone="muted"
        onPress={() => onChangeText('')}
        style={styles.clear}
      />
    ) : null}
  </View>
);

export default SearchField;
