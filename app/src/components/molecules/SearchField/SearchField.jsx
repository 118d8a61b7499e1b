import { View } from 'react-native';
import { maxScale } from '../../../theme';
import Icon from '../../atoms/Icon/Icon';
import IconButton from '../../atoms/IconButton/IconButton';
import Input from '../../atoms/Input/Input';
import { styles } from './styles';

const SearchField = ({ label, value, onChangeText, style, ...props }) => (
  <View style={[styles.box, style]}>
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
        label="Clear"
        tone="muted"
        onPress={() => onChangeText('')}
        style={styles.clear}
      />
    ) : null}
  </View>
);

export default SearchField;
