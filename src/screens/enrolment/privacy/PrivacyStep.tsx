import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeText } from '../../../components/business/NoticeText';
import { PillButton } from '../../../components/buttons/PillButton';
import { CheckboxRow } from '../../../components/inputs/CheckboxRow';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { TitleBlock } from '../../../components/text/TitleBlock';
import { Typography } from '../../../components/text/Typography';
import type { Draft } from '../../../domain/draft';
import { useBusiness } from '../../../hooks/use-business';
import { useStoreDispatch } from '../../../redux/hooks';
import { draftChanged } from '../../../redux/slices/enrolment-slice';
import { StepHeader } from '../StepHeader';
import { SignatureField } from './SignatureField';

interface PrivacyStepProps {
  draft: Draft;
}

export function PrivacyStep({ draft }: PrivacyStepProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  // An edit on another device must not change the text while the member reads it.
  const [{ name, privacyNoticeText, privacyNoticeVersion }] = useState(useBusiness());
  const [isSigning, setIsSigning] = useState(false);
  const isAcknowledged = draft.acknowledgement?.noticeVersion === privacyNoticeVersion;

  function setAcknowledged(isChecked: boolean): void {
    const acknowledgement = {
      noticeVersion: privacyNoticeVersion,
      acknowledgedAt: new Date().toISOString(),
    };
    dispatch(draftChanged({ acknowledgement: isChecked ? acknowledgement : null }));
  }

  const footer = (
    <>
      {!isAcknowledged && (
        <Typography variant="caption" color="textSecondary" isCentered>
          {t('privacy.acknowledgeHint')}
        </Typography>
      )}
      <PillButton
        label={t('common.continue')}
        isDisabled={!isAcknowledged}
        onPress={() => dispatch(draftChanged({ step: 'document_type' }))}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <StepHeader draft={draft} title={t('privacy.header')} />
      <ScrollContent isScrollEnabled={!isSigning}>
        <TitleBlock
          title={t('privacy.title')}
          subtitle={t('privacy.subtitle', { businessName: name })}
        />
        <NoticeText text={privacyNoticeText} />
        <CheckboxRow
          label={t('privacy.acknowledge')}
          isChecked={isAcknowledged}
          onChange={setAcknowledged}
        />
        <SignatureField
          initialSignaturePng={draft.signaturePng}
          onChange={signaturePng => dispatch(draftChanged({ signaturePng }))}
          onSigningChange={setIsSigning}
        />
      </ScrollContent>
    </Screen>
  );
}
