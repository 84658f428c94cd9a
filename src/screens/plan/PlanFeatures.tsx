import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/text/Icon';
import { TitleBlock } from '../../components/text/TitleBlock';
import { Typography } from '../../components/text/Typography';
import { SPACING } from '../../constants/layout';

interface PlanFeaturesProps {
  memberCap: number;
}

const FEATURES = [
  { icon: Users, key: 'plan.featureMembers' },
  { icon: ScanLine, key: 'plan.featureVerifications' },
  { icon: FileSpreadsheet, key: 'plan.featureExport' },
  { icon: Smartphone, key: 'plan.featureDevice' },
] as const;

export function PlanFeatures({ memberCap }: PlanFeaturesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      <TitleBlock title={t('plan.name')} subtitle={t('plan.tagline')} />
      {FEATURES.map(({ icon, key }) => (
        <View key={key} style={styles.feature}>
          <Icon source={icon} color="success" />
          <Typography variant="row">{t(key, { memberCap })}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  feature: { flexDirection: 'row', gap: SPACING.md },
});
