import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconDisc } from '../../components/feedback/IconDisc';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { MemberList } from '../../components/members/MemberList';
import { MemberLoadGate } from '../../components/members/MemberLoadGate';
import { SPACING } from '../../constants/layout';
import type { ExpiryGroups } from '../../domain/expiry-groups';
import { useStoreSelector } from '../../redux/hooks';
import { selectExpiryGroups, selectWarnDays } from '../../redux/selectors';
import { ExpiryRow } from './ExpiryRow';

type Tab = keyof ExpiryGroups;

const TABS: Tab[] = ['expired', 'expiring'];

export function ExpiryScreen(): ReactElement {
  const { t } = useTranslation();
  const groups = useStoreSelector(selectExpiryGroups);
  const warnDays = useStoreSelector(selectWarnDays);
  const hasOnlyExpiring = groups.expired.length === 0 && groups.expiring.length > 0;
  const [activeTab, setActiveTab] = useState<Tab>(hasOnlyExpiring ? 'expiring' : 'expired');

  const header = (
    <View style={styles.header}>
      <SegmentedControl
        role="tab"
        values={TABS}
        selectedValue={activeTab}
        getLabel={tab =>
          `${t(`expiry.tabs.${tab}`, { warnDays })}\u00A0·\u00A0${groups[tab].length}`
        }
        onSelect={setActiveTab}
      />
      <OfflineBanner />
    </View>
  );

  const emptyState = (
    <MemberLoadGate>
      <EmptyState
        illustration={
          <IconDisc icon={activeTab === 'expired' ? ShieldCheck : CalendarCheck} tone="success" />
        }
        title={t(`expiry.empty.${activeTab}.title`)}
        message={t(`expiry.empty.${activeTab}.message`, { warnDays })}
      />
    </MemberLoadGate>
  );

  return (
    <Screen>
      <StackHeader title={t('expiry.header')} />
      <MemberList
        data={groups[activeTab]}
        renderItem={({ item: member }) => <ExpiryRow member={member} status={activeTab} />}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingVertical: SPACING.sm },
  list: { gap: SPACING.sm, paddingBottom: SPACING.lg },
});
