import Flashlight from 'lucide-react-native/icons/flashlight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/text/Icon';
import { Typography } from '../../../components/text/Typography';
import { RADIUS, SPACING } from '../../../constants/layout';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useColors } from '../../../themes/themes';

export interface TorchControl {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

interface ShutterBarProps {
  isReady: boolean;
  isReading: boolean;
  /** Absent when the camera has no torch. */
  torch?: TorchControl;
  onShutter(): Promise<void>;
}

export function ShutterBar({
  isReady,
  isReading,
  torch,
  onShutter,
}: ShutterBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useAnnouncement(isReading ? t('capture.reading') : undefined);

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + SPACING.xl }]}>
      {isReading && (
        <Typography variant="action" isCentered>
          {t('capture.reading')}
        </Typography>
      )}
      <View style={styles.controls}>
        <View style={styles.side} />
        <Touchable
          aria-label={t('capture.shutter')}
          aria-busy={isReading}
          disabled={!isReady || isReading}
          onPress={onShutter}
          style={[styles.shutterRing, { borderColor: colors.text }]}
        >
          <View
            style={[
              styles.circle,
              styles.shutter,
              { backgroundColor: isReady ? colors.text : colors.controlBackground },
            ]}
          >
            {isReading && <ActivityIndicator color={colors.background} />}
          </View>
        </Touchable>
        <View style={styles.side}>
          {torch && (
            <Touchable
              role="switch"
              aria-label={t('capture.torch')}
              aria-checked={torch.isOn}
              onPress={() => torch.onChange(!torch.isOn)}
              style={[
                styles.circle,
                styles.torch,
                { backgroundColor: torch.isOn ? colors.text : colors.controlBackground },
              ]}
            >
              <Icon source={Flashlight} color={torch.isOn ? 'background' : 'text'} />
            </Touchable>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.lg },
  controls: { alignItems: 'center', flexDirection: 'row' },
  side: { alignItems: 'center', flex: 1 },
  circle: { alignItems: 'center', borderRadius: RADIUS.pill, justifyContent: 'center' },
  shutterRing: { borderRadius: RADIUS.pill, borderWidth: 3, padding: 3 },
  shutter: { height: 68, width: 68 },
  torch: { height: 52, width: 52 },
});
