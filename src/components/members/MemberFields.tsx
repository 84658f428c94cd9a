import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RESULT_TONES } from '../../constants/tones';
import { listCheckFields } from '../../domain/checks';
import { maskDateText } from '../../domain/date-text';
import { DOCUMENT_TYPES, SEXES } from '../../domain/document';
import type { MemberFormValues } from '../../domain/forms/member-form';
import { useFormField } from '../../hooks/use-form-field';
import type { CheckDescription } from '../../i18n/describe-checks';
import { CheckboxRow } from '../inputs/CheckboxRow';
import { FormCountryField } from '../inputs/FormCountryField';
import { FormSegmentedField } from '../inputs/FormSegmentedField';
import { FormTextField, type FormTextFieldProps } from '../inputs/FormTextField';
import { FieldRow } from '../layout/FieldRow';

interface MemberFieldsProps {
  checkDescriptions: CheckDescription[];
  hasGuardianField: boolean;
}

/** The fields of Review and Edit. Each is marked with the most severe flag that concerns it. */
export function MemberFields({
  checkDescriptions,
  hasGuardianField,
}: MemberFieldsProps): ReactElement {
  const { t } = useTranslation();
  const noExpiryField = useFormField<boolean>('hasNoExpiry', t('fields.hasNoExpiry'));
  const dateProps = {
    inputMode: 'numeric',
    maskText: maskDateText,
    placeholder: t('form.datePlaceholder'),
  } as const;

  function getFieldProps(
    name: keyof MemberFormValues,
  ): Pick<FormTextFieldProps, 'name' | 'label' | 'message'> {
    const flag = checkDescriptions.find(({ check }) =>
      listCheckFields(check).some(fieldName => fieldName === name),
    );
    const message = flag && { tone: RESULT_TONES[flag.check.result], text: flag.title };
    return { name, label: t(`fields.${name}`), message };
  }

  return (
    <>
      {hasGuardianField && (
        <FormTextField
          {...getFieldProps('guardianName')}
          placeholder={t('form.guardianPlaceholder')}
          nextName="surname"
        />
      )}
      <FieldRow>
        <FormTextField {...getFieldProps('surname')} nextName="givenNames" />
        <FormTextField {...getFieldProps('givenNames')} nextName="birthDate" />
      </FieldRow>
      <FieldRow>
        <FormTextField {...getFieldProps('birthDate')} {...dateProps} nextName="taxCode" />
        <FormSegmentedField {...getFieldProps('sex')} values={SEXES} getLabel={sex => sex} />
      </FieldRow>
      <FormTextField {...getFieldProps('taxCode')} isCode nextName="birthPlace" />
      <FieldRow>
        <FormTextField {...getFieldProps('birthPlace')} nextName="documentNumber" />
        <FormCountryField {...getFieldProps('nationality')} />
      </FieldRow>
      <FormSegmentedField
        {...getFieldProps('documentType')}
        values={DOCUMENT_TYPES}
        getLabel={type => t(`documentTypes.${type}`)}
      />
      <FieldRow>
        <FormTextField {...getFieldProps('documentNumber')} isCode nextName="issueDate" />
        <FormCountryField {...getFieldProps('issuingCountry')} />
      </FieldRow>
      <FieldRow>
        <FormTextField
          {...getFieldProps('issueDate')}
          {...dateProps}
          nextName={noExpiryField.value ? undefined : 'expiryDate'}
        />
        {!noExpiryField.value && <FormTextField {...getFieldProps('expiryDate')} {...dateProps} />}
      </FieldRow>
      <CheckboxRow
        label={t('fields.hasNoExpiry')}
        isChecked={noExpiryField.value}
        onChange={noExpiryField.onChange}
      />
    </>
  );
}
