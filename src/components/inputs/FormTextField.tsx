import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useFormField } from '../../hooks/use-form-field';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps extends TextFieldProps {
  name: string;
  /** The field that Return moves to. Without it, Return closes the keyboard. */
  nextName?: string;
  maskText?(text: string): string;
}

export function FormTextField({
  name,
  nextName,
  maskText,
  message,
  ...textFieldProps
}: FormTextFieldProps): ReactElement {
  const { setFocus } = useFormContext();
  const { errorMessage, onBlur, onChange, ref, value } = useFormField(name, textFieldProps.label);

  return (
    <TextField
      ref={ref}
      value={value}
      message={errorMessage ?? message}
      onBlur={onBlur}
      onChangeText={text => onChange(maskText ? maskText(text) : text)}
      onSubmitEditing={() => nextName && setFocus(nextName)}
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      {...textFieldProps}
    />
  );
}
