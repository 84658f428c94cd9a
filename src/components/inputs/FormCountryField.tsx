import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCountryName } from '../../domain/countries';
import { useFormField } from '../../hooks/use-form-field';
import { useLanguage } from '../../hooks/use-language';
import { useSheet } from '../../hooks/use-sheet';
import { useColors } from '../../themes/themes';
import { Touchable } from '../buttons/Touchable';
import { CountrySheet } from '../sheets/CountrySheet';
import { Icon } from '../text/Icon';
import { Typography } from '../text/Typography';
import { Field, type FieldProps } from './Field';
import { inputStyles } from './input-styles';

interface FormCountryFieldProps extends Pick<FieldProps, 'label' | 'message'> {
  name: string;
}

export function FormCountryField({ name, label, message }: FormCountryFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const showSheet = useSheet();
  const { errorMessage, onChange, value: code } = useFormField(name, label);
  const shownMessage = errorMessage ?? message;
  const text = code ? getCountryName(code, language) : t('form.chooseCountry');
  const borderColor = colors[shownMessage?.tone ?? 'inputBackground'];

  async function chooseCountry(): Promise<void> {
    const chosenCode = await showSheet<string>(close => (
      <CountrySheet title={label} selectedCode={code} onSelect={close} />
    ));
    if (chosenCode) {
      onChange(chosenCode);
    }
  }

  return (
    <Field label={label} message={shownMessage}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={chooseCountry}
        style={[
          inputStyles.box,
          styles.row,
          { backgroundColor: colors.inputBackground, borderColor },
        ]}
      >
        <Typography variant="row" color={code ? 'text' : 'textSecondary'} numberOfLines={1}>
          {text}
        </Typography>
        <Icon source={ChevronDown} color="textSecondary" size={18} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
});
