import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { MenuRow } from '../../components/layout/MenuRow';
import { formatDate } from '../../domain/date-text';
import { formatFullName, getExpiryDate } from '../../domain/member';
import { useBusiness } from '../../hooks/use-business';
import { useConfirmation } from '../../hooks/use-confirmation';
import { useExpiryStatus } from '../../hooks/use-expiry-status';
import { useGoBack } from '../../hooks/use-go-back';
import { useLanguage } from '../../hooks/use-language';
import { useShareText } from '../../hooks/use-share-text';
import { useWriteFeedback } from '../../hooks/use-write-feedback';
import { buildMemberReport } from '../../i18n/member-report';
import { useDeleteMemberMutation } from '../../redux/api/members-api';
import type { Member } from '../../types/api';

interface MemberActionsProps {
  member: Member;
}

export function MemberActions({ member }: MemberActionsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const businessName = useBusiness().name;
  const askConfirmation = useConfirmation();
  const reportWrite = useWriteFeedback();
  const shareText = useShareText();
  const goBack = useGoBack();
  const [deleteMember, { isLoading: isDeleting }] = useDeleteMemberMutation();
  const expiryDate = getExpiryDate(member);
  const status = useExpiryStatus(expiryDate);
  const reminderValues = {
    businessName,
    date: formatDate(expiryDate),
    name: member.givenNames || member.surname,
  };

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('member.deleteTitle', { name: formatFullName(member) }),
      message: t('member.deleteMessage'),
      confirmLabel: t('member.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await reportWrite(deleteMember(member.id), t('member.deleted')))) {
      goBack();
    }
  }

  return (
    <Card>
      {status !== 'valid' && (
        <MenuRow
          icon={Send}
          label={t('member.remind')}
          onPress={() => shareText(t(`member.reminders.${status}`, reminderValues))}
        />
      )}
      <MenuRow
        icon={Share}
        label={t('member.share')}
        onPress={() => shareText(buildMemberReport(t, language, member, businessName))}
      />
      <MenuRow
        icon={Trash}
        color="error"
        label={t('member.delete')}
        isBusy={isDeleting}
        onPress={confirmAndDelete}
      />
    </Card>
  );
}
