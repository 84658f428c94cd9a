import type { ReactElement } from 'react';
import { useFormField } from '../../hooks/use-form-field';
import { Field, type FieldProps } from './Field';
import { SegmentedControl } from './SegmentedControl';

interface FormSegmentedFieldProps<Value> extends Pick<FieldProps, 'label' | 'message'> {
  name: string;
  values: Value[];
  getLabel(value: Value): string;
}

export function FormSegmentedField<Value extends string>({
  name,
  label,
  message,
  values,
  getLabel,
}: FormSegmentedFieldProps<Value>): ReactElement {
  const { errorMessage, onChange, value } = useFormField<Value>(name, label);
  return (
    <Field label={label} message={errorMessage ?? message}>
      <SegmentedControl
        role="radio"
        values={values}
        selectedValue={value}
        getLabel={getLabel}
        onSelect={onChange}
      />
    </Field>
  );
}
