import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GraceBanner } from '../../components/business/GraceBanner';
import { SignInCodeSheet } from '../../components/business/SignInCodeSheet';
import { UsageCard } from '../../components/business/UsageCard';
import { Touchable } from '../../components/buttons/Touchable';
import { Banner } from '../../components/feedback/Banner';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { TitleBlock } from '../../components/text/TitleBlock';
import { useBusiness } from '../../hooks/use-business';
import { useSheet } from '../../hooks/use-sheet';
import { useStoreSelector } from '../../redux/hooks';
import { selectAccess, selectIsOffline, selectResumableDraft } from '../../redux/selectors';
import { useStartEnrolment } from '../enrolment/use-start-enrolment';

interface RegisterOverviewProps {
  memberCount: number;
}

export function RegisterOverview({ memberCount }: RegisterOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSheet = useSheet();
  const business = useBusiness();
  const access = useStoreSelector(selectAccess);
  const isOffline = useStoreSelector(selectIsOffline);
  const isSignInCodeSaved = useStoreSelector(state => state.session.isSignInCodeSaved);
  const hasDraft = useStoreSelector(state => selectResumableDraft(state) !== null);
  const startEnrolment = useStartEnrolment();
  const subtitle =
    memberCount > 0
      ? t('register.memberCount', { count: memberCount })
      : t(`businessTypes.${business.type}`);

  function showSignInCode(): Promise<void> {
    return showSheet(close => <SignInCodeSheet onSaved={close} />);
  }

  return (
    <>
      <TitleBlock title={business.name} subtitle={subtitle} />
      <OfflineBanner />
      {access && !isOffline && (
        <Touchable onPress={() => navigation.navigate('Plan')}>
          <UsageCard access={access} isLink />
        </Touchable>
      )}
      {access?.planState === 'grace' && <GraceBanner />}
      {hasDraft && (
        <Banner
          tone="warning"
          icon={Clock}
          title={t('register.draftReminder')}
          onPress={() => startEnrolment()}
        />
      )}
      {!isSignInCodeSaved && (
        <Banner
          tone="warning"
          icon={KeyRound}
          title={t('signInCode.reminder')}
          onPress={showSignInCode}
        />
      )}
    </>
  );
}
