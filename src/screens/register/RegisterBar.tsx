import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/text/Icon';
import { Typography } from '../../components/text/Typography';
import { RADIUS } from '../../constants/layout';
import { useStoreSelector } from '../../redux/hooks';
import { selectExpiryGroups } from '../../redux/selectors';
import { useColors } from '../../themes/themes';
import { useStartEnrolment } from '../enrolment/use-start-enrolment';
import { BAR_FONT_SCALE, RegisterBarItem } from './RegisterBarItem';
import { RegisterBarShape } from './RegisterBarShape';

interface RegisterBarProps {
  onEnrol(): void;
}

const BAR_HEIGHT = 64;
const BUTTON_SIZE = 76;

/** The space that a list leaves below its last row. */
export const BAR_CLEARANCE = BAR_HEIGHT + BUTTON_SIZE / 2;

export function RegisterBar({ onEnrol }: RegisterBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const startEnrolment = useStartEnrolment();
  const { width } = useWindowDimensions();
  const height = BAR_CLEARANCE + useSafeAreaInsets().bottom;
  const { expired, expiring } = useStoreSelector(selectExpiryGroups);
  const count = expired.length + expiring.length;

  function handleEnrol(): Promise<void> {
    onEnrol();
    return startEnrolment();
  }

  // The container includes the raised button, because Android ignores touches outside a parent.
  return (
    <View style={[styles.container, { height }]}>
      <RegisterBarShape width={width} height={height} edgeOffset={BUTTON_SIZE / 2} />
      <RegisterBarItem
        icon={CalendarClock}
        label={t('expiry.header')}
        badge={count > 0 ? { count, label: t('register.expiryBadge', { count }) } : undefined}
        onPress={() => navigation.navigate('Expiry')}
        style={styles.item}
      />
      <Touchable
        onPress={handleEnrol}
        style={[styles.ring, { backgroundColor: colors.background, borderColor: colors.text }]}
      >
        <View style={[styles.button, { backgroundColor: colors.primary }]}>
          <Icon source={ScanLine} color="onPrimary" size={24} />
          <Typography
            variant="caption"
            font="bold"
            color="onPrimary"
            maxFontSizeMultiplier={BAR_FONT_SCALE}
          >
            {t('register.enrol')}
          </Typography>
        </View>
      </Touchable>
      <RegisterBarItem
        icon={Settings}
        label={t('settings.header')}
        onPress={() => navigation.navigate('Settings')}
        style={styles.item}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    bottom: 0,
    flexDirection: 'row',
    left: 0,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
  },
  item: { flex: 1, height: BAR_HEIGHT, marginTop: BUTTON_SIZE / 2 },
  ring: {
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    height: BUTTON_SIZE,
    padding: 3,
    width: BUTTON_SIZE,
  },
  button: { alignItems: 'center', borderRadius: RADIUS.pill, flex: 1, justifyContent: 'center' },
});
