import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { MemberSummary } from '../../../components/members/MemberSummary';
import type { DocumentReading } from '../../../domain/document';
import type { Draft } from '../../../domain/draft';
import { type Duplicate, findDocumentOnFile, findDuplicate } from '../../../domain/duplicates';
import {
  type MemberFormValues,
  mergeStoredValues,
  parseFormValues,
} from '../../../domain/forms/member-form';
import { useConfirmation } from '../../../hooks/use-confirmation';
import { usePrompt } from '../../../hooks/use-prompt';
import { useAppStore } from '../../../redux/hooks';
import { selectMembers, selectRenewedMember } from '../../../redux/selectors';
import { draftRewound, draftStarted } from '../../../redux/slices/enrolment-slice';
import type { Member } from '../../../types/api';

/** Resolves with true when `values` conflict with the register and must not be submitted. */
export type PromptForConflict = (values: MemberFormValues) => Promise<boolean>;

function renderMemberCard(member: Member): ReactElement {
  return (
    <Card color="background">
      <MemberSummary member={member} />
    </Card>
  );
}

export function useConflictPrompt(
  draft: Draft,
  reading: DocumentReading,
  onOpenMember: (memberId: string) => void,
): PromptForConflict {
  const { t } = useTranslation();
  const { dispatch, getState } = useAppStore();
  const showPrompt = usePrompt();
  const askConfirmation = useConfirmation();
  const acceptedNamesakeId = useRef<string>(null);

  function startRenewal(member: Member, values: MemberFormValues): void {
    const renewal = { kind: 'renew', memberId: member.id } as const;
    if (findDocumentOnFile(member, parseFormValues(values))) {
      dispatch(draftStarted(renewal));
      return;
    }
    const { documentType, firstSide } = draft;
    const review = { reading, values: mergeStoredValues(values, member) };
    dispatch(draftStarted({ ...renewal, step: 'review', documentType, firstSide, review }));
  }

  async function promptForDuplicate(
    { member, reason }: Duplicate,
    values: MemberFormValues,
  ): Promise<boolean> {
    const isNamesake = reason === 'name';
    if (isNamesake && acceptedNamesakeId.current === member.id) {
      return false;
    }
    const choice = await showPrompt({
      title: isNamesake ? t('duplicate.namesakeTitle') : t('duplicate.title'),
      message: t(`duplicate.reasons.${reason}`),
      content: renderMemberCard(member),
      actions: [
        { choice: 'renew', label: t('renewal.action'), variant: 'primary' },
        { choice: 'open', label: t('duplicate.open') },
        isNamesake
          ? { choice: 'enrol', label: t('duplicate.enrolAnyway') }
          : { choice: 'correct', label: t('review.correct'), variant: 'link' },
      ],
    });
    if (choice === 'renew') {
      startRenewal(member, values);
    } else if (choice === 'open') {
      onOpenMember(member.id);
    } else if (choice === 'enrol') {
      acceptedNamesakeId.current = member.id;
    }
    return choice !== 'enrol';
  }

  async function refuseRenewal(title: string, message: string, owner: Member): Promise<true> {
    const isRescanChosen = await askConfirmation({
      title,
      message,
      content: renderMemberCard(owner),
      confirmLabel: t('review.scanAnother'),
      cancelLabel: t('review.correct'),
    });
    if (isRescanChosen) {
      dispatch(draftRewound('document_type'));
    }
    return true;
  }

  return async values => {
    const fields = parseFormValues(values);
    const otherMembers = selectMembers(getState()).filter(member => member.id !== draft.memberId);
    const duplicate = findDuplicate(otherMembers, fields);
    const renewedMember = selectRenewedMember(getState());
    if (!renewedMember) {
      return duplicate !== null && promptForDuplicate(duplicate, values);
    }
    if (duplicate && duplicate.reason !== 'name') {
      const message = t(`duplicate.reasons.${duplicate.reason}`);
      return refuseRenewal(t('duplicate.conflictTitle'), message, duplicate.member);
    }
    // The draft's own document is on file when the response to an earlier attempt was lost.
    const documentOnFile = findDocumentOnFile(renewedMember, fields);
    if (documentOnFile && documentOnFile.id !== draft.documentId) {
      return refuseRenewal(t('renewal.onFileTitle'), t('renewal.onFileMessage'), renewedMember);
    }
    return false;
  };
}
