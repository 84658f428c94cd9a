import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../redux/hooks';
import { selectMember } from '../../redux/selectors';
import { useStartEnrolment } from '../enrolment/use-start-enrolment';
import { ConsentCard } from './ConsentCard';
import { DocumentRow } from './DocumentRow';
import { MemberActions } from './MemberActions';
import { MemberProfile } from './MemberProfile';
import { MissingMember } from './MissingMember';

export function MemberDetailScreen({
  navigation,
  route,
}: ScreenProps<'MemberDetail'>): ReactElement {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const member = useStoreSelector(state => selectMember(state, memberId));
  const startEnrolment = useStartEnrolment();
  if (!member) {
    return <MissingMember />;
  }

  return (
    <Screen
      footer={
        <PillButton
          icon={RefreshCw}
          label={t('member.renew')}
          onPress={() => startEnrolment(memberId)}
        />
      }
    >
      <StackHeader
        title={t('member.header')}
        action={{
          icon: Pencil,
          label: t('member.edit'),
          onPress: () => navigation.navigate('MemberEdit', { memberId }),
        }}
      />
      <ScrollContent>
        <OfflineBanner />
        <MemberProfile member={member} />
        <Section title={t('member.documents')}>
          <Card>
            {member.documents.map(document => (
              <DocumentRow key={document.id} document={document} />
            ))}
          </Card>
        </Section>
        <Section title={t('notice.label')}>
          <ConsentCard member={member} />
        </Section>
        <MemberActions member={member} />
      </ScrollContent>
    </Screen>
  );
}
