import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback/toast';
import { MenuRow } from '../../components/layout/MenuRow';
import { useBusyAction } from '../../hooks/use-busy-action';
import { useLanguage } from '../../hooks/use-language';
import { useServices } from '../../hooks/use-services';
import { buildRegisterCsv } from '../../i18n/register-csv';
import { useStoreSelector } from '../../redux/hooks';
import {
  selectAccess,
  selectHasLoadedMembers,
  selectSortedMembers,
  selectToday,
} from '../../redux/selectors';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sharing } = useServices();
  const hasPlan = useStoreSelector(selectAccess)?.hasPlan;
  const hasLoadedMembers = useStoreSelector(selectHasLoadedMembers);
  const members = useStoreSelector(selectSortedMembers);
  const today = useStoreSelector(selectToday);
  const loadingReason = hasLoadedMembers ? undefined : t('common.availableOnline');

  const [exportRegister, isExporting] = useBusyAction(() =>
    sharing
      .shareCsvFile(t('export.fileName', { date: today }), buildRegisterCsv(t, language, members))
      .catch(() => showToast('error', t('export.failed'))),
  );

  return (
    <MenuRow
      icon={FileSpreadsheet}
      label={t('export.action')}
      disabledReason={hasPlan ? loadingReason : t('export.needsPlan')}
      isBusy={isExporting}
      onPress={exportRegister}
    />
  );
}
