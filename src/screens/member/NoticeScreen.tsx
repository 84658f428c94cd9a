import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeText } from '../../components/business/NoticeText';
import { LoadFailure } from '../../components/feedback/LoadFailure';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { TitleBlock } from '../../components/text/TitleBlock';
import type { ScreenProps } from '../../navigation/routes';
import { useGetPrivacyNoticeQuery } from '../../redux/api/business-api';
import { useStoreSelector } from '../../redux/hooks';

export function NoticeScreen({ route }: ScreenProps<'Notice'>): ReactElement {
  const { t } = useTranslation();
  const { version } = route.params;
  const text = useStoreSelector(state => state.business.noticeTextsByVersion[version]);
  const query = useGetPrivacyNoticeQuery(version, { skip: text !== undefined });
  const placeholder = query.error ? (
    <LoadFailure title={t('common.availableOnline')} query={query} />
  ) : (
    <Skeleton rowCount={5} />
  );

  return (
    <Screen>
      <StackHeader title={t('notice.label')} />
      <ScrollContent>
        <TitleBlock title={t('notice.version', { version })} />
        {text === undefined ? placeholder : <NoticeText text={text} />}
      </ScrollContent>
    </Screen>
  );
}
