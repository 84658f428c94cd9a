import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/feedback/toast';
import { runChecks } from '../domain/checks';
import type { Check, DocumentReading } from '../domain/document';
import { type MemberFormValues, parseFormValues } from '../domain/forms/member-form';
import { buildMemberSchema } from '../domain/forms/member-schema';
import { type CheckDescription, describeChecks } from '../i18n/describe-checks';
import { useStoreSelector } from '../redux/hooks';
import { selectToday, selectWarnDays } from '../redux/selectors';

interface MemberForm {
  form: UseFormReturn<MemberFormValues>;
  checks: Check[];
  checkDescriptions: CheckDescription[];
  hasGuardianField: boolean;
  submitForm(onValid: (values: MemberFormValues) => Promise<void>): Promise<unknown>;
}

/** The form state of Review and Edit, with the checks recomputed on each keystroke. */
export function useMemberForm(
  defaultValues: MemberFormValues,
  reading: DocumentReading | null,
): MemberForm {
  const { t } = useTranslation();
  const today = useStoreSelector(selectToday);
  const warnDays = useStoreSelector(selectWarnDays);
  const resolver = useMemo(() => yupResolver(buildMemberSchema(today)), [today]);
  const form = useForm<MemberFormValues>({ defaultValues, mode: 'onTouched', resolver });

  const values = form.watch();
  const { guardianName } = values;
  const fields = parseFormValues(values);
  const checks = runChecks({ fields, guardianName, reading, today, warnDays });
  const needsGuardian = checks.some(check => check.code === 'underage' && check.result === 'warn');

  return {
    form,
    checks,
    checkDescriptions: describeChecks(t, checks, { today, taxCode: fields.taxCode }),
    hasGuardianField: needsGuardian || guardianName !== '',
    submitForm: onValid =>
      form.handleSubmit(onValid, () => showToast('error', t('review.invalidForm')))(),
  };
}
