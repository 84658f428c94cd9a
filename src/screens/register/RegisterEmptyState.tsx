import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconDisc } from '../../components/feedback/IconDisc';
import { IdCardIllustration } from '../../components/illustrations/IdCardIllustration';
import { MemberLoadGate } from '../../components/members/MemberLoadGate';
import { isQueryTooShort } from '../../domain/search';
import { useIsCompact } from '../../hooks/use-is-compact';

interface RegisterEmptyStateProps {
  query: string;
}

export function RegisterEmptyState({ query }: RegisterEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  if (query === '') {
    const illustration = (
      <View style={styles.card}>
        <IdCardIllustration side="front" width={isCompact ? 84 : 190} />
      </View>
    );
    return (
      <MemberLoadGate>
        <EmptyState
          illustration={illustration}
          title={t('register.emptyTitle')}
          message={t('register.emptyMessage')}
        />
      </MemberLoadGate>
    );
  }
  if (isQueryTooShort(query)) {
    return (
      <EmptyState
        illustration={<IconDisc icon={Search} tone="success" size={72} />}
        title={t('register.shortQueryTitle')}
        message={t('register.shortQueryMessage')}
      />
    );
  }
  return (
    <EmptyState
      illustration={<IconDisc icon={SearchX} tone="warning" size={72} />}
      title={t('register.noMatchTitle')}
      message={t('register.noMatchMessage')}
    />
  );
}

const styles = StyleSheet.create({
  card: { transform: [{ rotate: '-6deg' }] },
});
