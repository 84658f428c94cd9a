import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExpiryStatus } from '../../hooks/use-expiry-status';
import { useIsCompact } from '../../hooks/use-is-compact';
import { describeValidity } from '../../i18n/describe-expiry';
import { useStoreSelector } from '../../redux/hooks';
import { selectToday } from '../../redux/selectors';
import type { ColorName } from '../../themes/colors';
import type { MemberDocument } from '../../types/api';
import { Typography } from '../text/Typography';

interface DocumentCaptionProps {
  document: MemberDocument;
  color: ColorName;
}

export function DocumentCaption({ document, color }: DocumentCaptionProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const today = useStoreSelector(selectToday);
  const status = useExpiryStatus(document.expiryDate);
  const validity = describeValidity(t, document.expiryDate, status, today);

  return (
    <Typography variant="caption" color={color}>
      {isCompact ? validity : `${t(`shortDocumentTypes.${document.type}`)} · ${validity}`}
    </Typography>
  );
}
