import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../components/buttons/PillButton';
import type { FallbackProps } from '../components/ErrorBoundary';
import { EmptyState } from '../components/feedback/EmptyState';
import { IconDisc } from '../components/feedback/IconDisc';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { useStoreDispatch } from '../redux/hooks';
import { cacheDiscarded } from '../redux/session-actions';

export function CrashScreen({ onReset }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();

  function reloadApp(): void {
    dispatch(cacheDiscarded());
    onReset();
  }

  return (
    <Screen footer={<PillButton label={t('crash.reload')} onPress={reloadApp} />}>
      <ScrollContent>
        <EmptyState
          illustration={<IconDisc icon={TriangleAlert} tone="error" />}
          title={t('crash.title')}
          message={t('crash.message')}
        />
      </ScrollContent>
    </Screen>
  );
}
