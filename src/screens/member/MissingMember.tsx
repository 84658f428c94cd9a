import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconDisc } from '../../components/feedback/IconDisc';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';

/** Replaces a member's screen when another device deletes that member. */
export function MissingMember(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('member.header')} />
      <ScrollContent>
        <EmptyState
          illustration={<IconDisc icon={UserX} tone="warning" />}
          title={t('member.deleted')}
          message={t('errors.memberDeleted')}
        />
      </ScrollContent>
    </Screen>
  );
}
