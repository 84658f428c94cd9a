import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, RefreshControl, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useBusyAction } from '../../hooks/use-busy-action';
import { useStoreDispatch } from '../../redux/hooks';
import { refreshCache } from '../../redux/thunks/sync';
import { useColors } from '../../themes/themes';
import type { Member } from '../../types/api';

/** A virtualised list with pull to refresh. */
export function MemberList({
  contentContainerStyle,
  ...listProps
}: FlatListProps<Member>): ReactElement {
  const colors = useColors();
  const dispatch = useStoreDispatch();
  const [refreshList, isRefreshing] = useBusyAction(() => dispatch(refreshCache()));

  return (
    <FlatList
      keyExtractor={member => member.id}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          colors={[colors.success]}
          progressBackgroundColor={colors.surface}
          tintColor={colors.textSecondary}
        />
      }
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
