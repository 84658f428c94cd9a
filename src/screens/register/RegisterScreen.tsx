import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { SearchField } from '../../components/inputs/SearchField';
import { Divider } from '../../components/layout/Divider';
import { Screen } from '../../components/layout/Screen';
import { MemberList } from '../../components/members/MemberList';
import { MemberSummary } from '../../components/members/MemberSummary';
import { SPACING } from '../../constants/layout';
import { isQueryTooShort, searchMembers } from '../../domain/search';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsCompact } from '../../hooks/use-is-compact';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../redux/hooks';
import { selectSearchIndex, selectSortedMembers } from '../../redux/selectors';
import { BAR_CLEARANCE, RegisterBar } from './RegisterBar';
import { RegisterEmptyState } from './RegisterEmptyState';
import { RegisterOverview } from './RegisterOverview';
import { useNotificationOffer } from './use-notification-offer';

export function RegisterScreen({ navigation }: ScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const [query, setQuery] = useState('');
  const searchIndex = useStoreSelector(selectSearchIndex);
  const allMembers = useStoreSelector(selectSortedMembers);
  const isSearching = query.trim() !== '';
  const members = isSearching ? searchMembers(searchIndex, query) : allMembers;
  useAnnouncement(
    isQueryTooShort(query) ? undefined : t('register.resultCount', { count: members.length }),
  );
  useNotificationOffer();

  // The overview gives way during a search, so that the results fit above the keyboard.
  const header = (
    <View style={styles.header}>
      {!isSearching && <RegisterOverview memberCount={allMembers.length} />}
      {(allMembers.length > 0 || isSearching) && (
        <SearchField
          label={t('register.search')}
          placeholder={isCompact ? t('register.searchShort') : undefined}
          value={query}
          onChange={setQuery}
        />
      )}
    </View>
  );

  return (
    <View style={styles.container}>
      <Screen>
        <MemberList
          data={members}
          renderItem={({ item: member }) => (
            <Touchable onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}>
              <MemberSummary member={member} />
            </Touchable>
          )}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={header}
          ListEmptyComponent={<RegisterEmptyState query={query.trim()} />}
          contentContainerStyle={styles.list}
        />
      </Screen>
      <RegisterBar onEnrol={() => setQuery('')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { gap: SPACING.md, paddingBottom: SPACING.xs, paddingTop: SPACING.lg },
  list: { paddingBottom: BAR_CLEARANCE },
});
