import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { IconButton, type IconButtonProps } from '../buttons/IconButton';
import { Typography } from '../text/Typography';

export interface HeaderBarProps {
  title: string;
  onBack?(): unknown;
  action?: IconButtonProps;
}

export function HeaderBar({ title, onBack, action }: HeaderBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
      </View>
      <Typography role="heading" variant="action" isCentered style={styles.title}>
        {title}
      </Typography>
      <View style={styles.side}>{action && <IconButton {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', minHeight: 52, paddingHorizontal: SPACING.sm },
  side: { width: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
