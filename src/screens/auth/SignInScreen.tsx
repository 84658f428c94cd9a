import Bell from 'lucide-react-native/icons/bell';
import ImageOff from 'lucide-react-native/icons/image-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { Banner } from '../../components/feedback/Banner';
import { IconDisc } from '../../components/feedback/IconDisc';
import { showToast } from '../../components/feedback/toast';
import { Logo } from '../../components/illustrations/Logo';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Typography } from '../../components/text/Typography';
import { SPACING } from '../../constants/layout';
import { useBusyAction } from '../../hooks/use-busy-action';
import { useSheet } from '../../hooks/use-sheet';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import { signInOrCreateAccount } from '../../redux/thunks/session';
import { CodeEntrySheet } from './CodeEntrySheet';

const FEATURES = [
  { icon: ScanLine, key: 'signIn.featurePhotos' },
  { icon: ImageOff, key: 'signIn.featurePrivacy' },
  { icon: Bell, key: 'signIn.featureExpiry' },
] as const;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const showSheet = useSheet();
  const endReason = useStoreSelector(state => state.session.endReason);
  const hasExistingRegister = endReason === 'signed_out' || endReason === 'revoked';

  const [signIn, isSigningIn] = useBusyAction(async () => {
    const { error } = await dispatch(signInOrCreateAccount());
    if (error) {
      showToast('error', t('signIn.failed'));
    }
  });

  async function promptForCode(): Promise<void> {
    const isNewRegisterChosen = await showSheet<true>(close => (
      <CodeEntrySheet
        onSignedIn={close}
        onNewRegister={hasExistingRegister ? () => close(true) : undefined}
      />
    ));
    if (isNewRegisterChosen) {
      await signIn();
    }
  }

  const footer = (
    <>
      <PillButton
        label={t('signIn.submit')}
        isBusy={isSigningIn}
        onPress={hasExistingRegister ? promptForCode : signIn}
      />
      <PillButton
        variant="link"
        label={t('signIn.haveCode')}
        isDisabled={isSigningIn}
        onPress={promptForCode}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <ScrollContent style={styles.content}>
        {endReason === 'revoked' && (
          <Banner
            tone="warning"
            icon={KeyRound}
            title={t('signIn.revokedTitle')}
            message={t('signIn.revokedMessage')}
          />
        )}
        <View style={styles.brand}>
          <Logo size={104} />
          <Typography role="heading" variant="display">
            Iscrivo
          </Typography>
          <Typography variant="action" font="regular" color="textSecondary" isCentered>
            {t('signIn.tagline')}
          </Typography>
        </View>
        <View style={styles.features}>
          {FEATURES.map(({ icon, key }) => (
            <View key={key} style={styles.feature}>
              <IconDisc icon={icon} tone="success" size={42} />
              <Typography variant="row" font="medium">
                {t(key)}
              </Typography>
            </View>
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xl },
  brand: { alignItems: 'center', flexGrow: 1, gap: SPACING.sm, justifyContent: 'flex-end' },
  features: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: SPACING.lg,
    justifyContent: 'center',
    maxWidth: '100%',
  },
  feature: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
});
