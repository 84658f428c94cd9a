import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMembersQuery } from '../../redux/api/members-api';
import { useStoreSelector } from '../../redux/hooks';
import { selectHasLoadedMembers } from '../../redux/selectors';
import { LoadFailure } from '../feedback/LoadFailure';
import { Skeleton } from '../feedback/Skeleton';

interface MemberLoadGateProps {
  children: ReactElement;
}

/** Shows an empty state only once the register has loaded, and the loading state until then. */
export function MemberLoadGate({ children }: MemberLoadGateProps): ReactElement {
  const { t } = useTranslation();
  const hasLoadedMembers = useStoreSelector(selectHasLoadedMembers);
  const query = useListMembersQuery();

  if (hasLoadedMembers) {
    return children;
  }
  return query.error ? (
    <LoadFailure title={t('register.loadFailed')} query={query} />
  ) : (
    <Skeleton rowCount={6} hasAvatars />
  );
}
