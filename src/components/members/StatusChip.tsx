import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '../../constants/tones';
import type { IsoDate } from '../../domain/dates';
import { useExpiryStatus } from '../../hooks/use-expiry-status';
import { Chip } from '../feedback/Chip';

interface StatusChipProps {
  expiryDate: IsoDate;
}

const STATUS_ICONS = { valid: Check, expiring: Clock, expired: X };

export function StatusChip({ expiryDate }: StatusChipProps): ReactElement {
  const { t } = useTranslation();
  const status = useExpiryStatus(expiryDate);
  return (
    <Chip tone={STATUS_TONES[status]} icon={STATUS_ICONS[status]} label={t(`statuses.${status}`)} />
  );
}
