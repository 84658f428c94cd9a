import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { INPUT_HEIGHT, MAX_FONT_SCALE, RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../themes/themes';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../text/Icon';
import { type InputColor, inputStyles } from './input-styles';

interface SearchFieldProps {
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  value: string;
  onChange(value: string): void;
  color?: InputColor;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  color = 'inputBackground',
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={[styles.field, { backgroundColor: colors[color] }]}>
      <Icon source={Search} color="textSecondary" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        returnKeyType="search"
        style={[inputStyles.text, styles.input, { color: colors.text }]}
        value={value}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', borderRadius: RADIUS.card, flexDirection: 'row', paddingLeft: 14 },
  input: { flex: 1, minHeight: INPUT_HEIGHT, minWidth: 0, paddingHorizontal: SPACING.sm },
});
