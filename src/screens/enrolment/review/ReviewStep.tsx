import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ButtonPair } from '../../../components/buttons/ButtonPair';
import { Banner } from '../../../components/feedback/Banner';
import { CheckboxRow } from '../../../components/inputs/CheckboxRow';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { CheckList } from '../../../components/members/CheckList';
import { MemberFields } from '../../../components/members/MemberFields';
import { SPACING } from '../../../constants/layout';
import { isFlag } from '../../../domain/document';
import type { Draft, DraftReview } from '../../../domain/draft';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useGoBack } from '../../../hooks/use-go-back';
import { useMemberForm } from '../../../hooks/use-member-form';
import { useStoreDispatch } from '../../../redux/hooks';
import { draftValuesEdited } from '../../../redux/slices/enrolment-slice';
import { StepHeader } from '../StepHeader';
import { useConfirmDraft } from './use-confirm-draft';
import { useConflictPrompt } from './use-conflict-prompt';
import { useFlagReview } from './use-flag-review';

interface ReviewStepProps {
  draft: Draft;
  review: DraftReview;
  onOpenMember(memberId: string): void;
}

export function ReviewStep({ draft, review, onOpenMember }: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const closeFlow = useGoBack();
  const { form, checks, checkDescriptions, hasGuardianField, submitForm } = useMemberForm(
    review.values,
    review.reading,
  );
  const flags = checks.filter(isFlag);
  const hasFlags = flags.length > 0;
  const [areFlagsReviewed, setFlagsReviewed] = useFlagReview(flags);
  const promptForConflict = useConflictPrompt(draft, review.reading, onOpenMember);
  const { confirmDraft, isSubmitting } = useConfirmDraft(draft, checks, promptForConflict);
  const summary = hasFlags
    ? t('review.flaggedTitle', { count: flags.length })
    : t('review.passedTitle');
  useAnnouncement(summary);

  const checkInitialValues = useEffectEvent(() => promptForConflict(review.values));
  useEffect(() => {
    checkInitialValues();
  }, []);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // The copy keeps Redux from freezing the form's own object.
        callback: ({ values }) => dispatch(draftValuesEdited({ ...values })),
      }),
    [dispatch, form],
  );

  const footer = (
    <>
      {hasFlags && (
        <CheckboxRow
          label={t('review.flagsReviewed')}
          isChecked={areFlagsReviewed}
          onChange={setFlagsReviewed}
        />
      )}
      <ButtonPair
        secondary={{ label: t('common.discard'), isDisabled: isSubmitting, onPress: closeFlow }}
        primary={{
          label: t(`review.confirm.${draft.kind}`),
          isBusy: isSubmitting,
          isDisabled: !areFlagsReviewed,
          onPress: () => submitForm(confirmDraft),
        }}
      />
    </>
  );

  return (
    <Screen footer={footer} isFooterRaised={hasFlags}>
      <StepHeader
        draft={draft}
        title={t('review.header')}
        isBackDisabled={isSubmitting || draft.isStored}
      />
      <ScrollContent style={styles.content}>
        {hasFlags ? (
          <Banner
            isProminent
            tone={flags.some(flag => flag.result === 'fail') ? 'error' : 'warning'}
            icon={Flag}
            title={summary}
            message={t('review.flaggedMessage')}
          />
        ) : (
          <Banner
            isProminent
            tone="success"
            icon={ShieldCheck}
            title={summary}
            message={t('review.passedMessage')}
          />
        )}
        <CheckList descriptions={checkDescriptions} />
        <FormProvider {...form}>
          <MemberFields checkDescriptions={checkDescriptions} hasGuardianField={hasGuardianField} />
        </FormProvider>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
