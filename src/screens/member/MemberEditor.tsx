import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { CheckList } from '../../components/members/CheckList';
import { MemberFields } from '../../components/members/MemberFields';
import { buildMemberFormValues, type MemberFormValues } from '../../domain/forms/member-form';
import { buildMemberPayload, buildMemberUpdate } from '../../domain/forms/member-payload';
import { useMemberForm } from '../../hooks/use-member-form';
import { useSaveAndExit } from '../../hooks/use-save-and-exit';
import { useUpdateMemberMutation } from '../../redux/api/members-api';
import type { Member } from '../../types/api';

interface MemberEditorProps {
  member: Member;
}

export function MemberEditor({ member }: MemberEditorProps): ReactElement {
  const { t } = useTranslation();
  // Changes are relative to the member as it was opened, so they do not undo another device's.
  const [initialMember] = useState(member);
  const { form, checkDescriptions, hasGuardianField, submitForm } = useMemberForm(
    buildMemberFormValues(initialMember),
    null,
  );
  const [updateMember, { isLoading }] = useUpdateMemberMutation();
  const saveAndExit = useSaveAndExit(form.formState.isDirty);

  function saveValues(values: MemberFormValues): Promise<void> {
    const data = buildMemberUpdate(initialMember, buildMemberPayload(values));
    return saveAndExit(data && updateMember({ memberId: member.id, data }));
  }

  return (
    <Screen
      footer={
        <PillButton
          label={t('common.save')}
          isBusy={isLoading}
          onPress={() => submitForm(saveValues)}
        />
      }
    >
      <StackHeader title={t('member.edit')} />
      <ScrollContent>
        <FormProvider {...form}>
          <MemberFields checkDescriptions={checkDescriptions} hasGuardianField={hasGuardianField} />
        </FormProvider>
        <Section title={t('member.editChecks')}>
          <CheckList descriptions={checkDescriptions} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
