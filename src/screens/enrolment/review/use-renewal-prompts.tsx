import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../domain/date-text';
import type { IsoDate } from '../../../domain/dates';
import { listIdentityDifferences } from '../../../domain/duplicates';
import { type MemberFormValues, parseFormValues } from '../../../domain/forms/member-form';
import { getExpiryDate } from '../../../domain/member';
import { useConfirmation } from '../../../hooks/use-confirmation';
import { formatExpiryDate } from '../../../i18n/describe-expiry';
import type { Member } from '../../../types/api';
import { FieldComparison } from './FieldComparison';

interface RenewalPrompts {
  /** Resolves with true, without asking, when the name and the birth date are unchanged. */
  confirmIdentity(member: Member, values: MemberFormValues): Promise<boolean>;
  confirmEarlierExpiry(member: Member, expiryDate: IsoDate): Promise<boolean>;
}

export function useRenewalPrompts(): RenewalPrompts {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();

  async function confirmIdentity(member: Member, values: MemberFormValues): Promise<boolean> {
    const fieldNames = listIdentityDifferences(member, parseFormValues(values));
    if (fieldNames.length === 0) {
      return true;
    }
    return askConfirmation({
      title: t('renewal.differentTitle'),
      message: t('renewal.differentMessage'),
      content: fieldNames.map(name => (
        <FieldComparison
          key={name}
          name={name}
          storedValue={name === 'birthDate' ? formatDate(member[name]) : member[name]}
          scannedValue={values[name]}
        />
      )),
      confirmLabel: t('renewal.samePerson'),
    });
  }

  function confirmEarlierExpiry(member: Member, expiryDate: IsoDate): Promise<boolean> {
    return askConfirmation({
      title: t('renewal.earlierTitle'),
      message: t('renewal.earlierMessage'),
      content: (
        <FieldComparison
          name="expiryDate"
          storedValue={formatExpiryDate(t, getExpiryDate(member))}
          scannedValue={formatExpiryDate(t, expiryDate)}
        />
      ),
      confirmLabel: t('renewal.earlierConfirm'),
    });
  }

  return { confirmIdentity, confirmEarlierExpiry };
}
