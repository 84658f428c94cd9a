import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Music from 'lucide-react-native/icons/music';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useFormField } from '../../hooks/use-form-field';
import type { BusinessType } from '../../types/api';
import { ChoiceChip } from '../inputs/ChoiceChip';
import { Field } from '../inputs/Field';
import { FormTextField } from '../inputs/FormTextField';

interface BusinessFieldsProps {
  nextName?: string;
}

const TYPE_OPTIONS: { type: BusinessType; icon: LucideIcon }[] = [
  { type: 'gym', icon: Dumbbell },
  { type: 'dance_school', icon: Music },
  { type: 'association', icon: Users },
  { type: 'sports_club', icon: Trophy },
  { type: 'other', icon: Ellipsis },
];

export function BusinessFields({ nextName }: BusinessFieldsProps): ReactElement {
  const { t } = useTranslation();
  const typeField = useFormField<BusinessType | undefined>('type', t('business.type'));

  return (
    <>
      <FormTextField name="name" label={t('business.name')} nextName={nextName} />
      <Field label={t('business.type')} message={typeField.errorMessage}>
        <View role="radiogroup" style={styles.options}>
          {TYPE_OPTIONS.map(({ type, icon }) => (
            <ChoiceChip
              key={type}
              icon={icon}
              label={t(`businessTypes.${type}`)}
              isSelected={type === typeField.value}
              onPress={() => typeField.onChange(type)}
            />
          ))}
        </View>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
