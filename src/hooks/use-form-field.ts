import { type ControllerRenderProps, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldMessage } from '../components/inputs/Field';
import { describeFieldError } from '../i18n/describe-field-error';
import { useAnnouncement } from './use-announcement';

interface FormField<Value> extends ControllerRenderProps {
  value: Value;
  errorMessage?: FieldMessage;
}

/** Binds a field of the enclosing `FormProvider`, and translates and announces its error. */
export function useFormField<Value = string>(name: string, label: string): FormField<Value> {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const errorCode = fieldState.error?.message;
  const text = errorCode && describeFieldError(t, errorCode, String(field.value));
  useAnnouncement(text && `${label}: ${text}`);

  return { ...field, errorMessage: text ? { tone: 'error', text } : undefined };
}
