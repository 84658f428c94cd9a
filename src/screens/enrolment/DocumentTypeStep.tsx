import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { IdCardIllustration } from '../../components/illustrations/IdCardIllustration';
import { PassportIllustration } from '../../components/illustrations/PassportIllustration';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Icon } from '../../components/text/Icon';
import { TitleBlock } from '../../components/text/TitleBlock';
import { Typography } from '../../components/text/Typography';
import { SPACING } from '../../constants/layout';
import { DOCUMENT_TYPES } from '../../domain/document';
import type { Draft } from '../../domain/draft';
import { formatFullName } from '../../domain/member';
import { useHasLargeText } from '../../hooks/use-has-large-text';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import { selectMember } from '../../redux/selectors';
import { draftChanged } from '../../redux/slices/enrolment-slice';
import { StepHeader } from './StepHeader';

interface DocumentTypeStepProps {
  draft: Draft;
}

export function DocumentTypeStep({ draft }: DocumentTypeStepProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const illustrationWidth = useHasLargeText() ? 56 : 108;
  const member = useStoreSelector(state => selectMember(state, draft.memberId));
  const subtitle = member
    ? t('documentType.renewalOf', { name: formatFullName(member) })
    : t('documentType.handBack');

  return (
    <Screen>
      <StepHeader draft={draft} title={t('fields.documentType')} />
      <ScrollContent>
        <TitleBlock title={t('documentType.title')} subtitle={subtitle} />
        {DOCUMENT_TYPES.map(documentType => (
          <Touchable
            key={documentType}
            onPress={() => dispatch(draftChanged({ documentType, step: 'first_photo' }))}
          >
            <Card>
              <View style={styles.option}>
                {documentType === 'id_card' ? (
                  <IdCardIllustration side="front" width={illustrationWidth} />
                ) : (
                  <PassportIllustration width={illustrationWidth} />
                )}
                <View style={styles.optionText}>
                  <Typography variant="heading">{t(`documentTypes.${documentType}`)}</Typography>
                  <Typography color="textSecondary">
                    {t(`documentType.hints.${documentType}`)}
                  </Typography>
                </View>
                <Icon source={ChevronRight} color="textSecondary" />
              </View>
            </Card>
          </Touchable>
        ))}
        <View style={styles.note}>
          <Icon source={ImageOff} color="textSecondary" size={16} />
          <Typography variant="caption" color="textSecondary">
            {t('documentType.photoNote')}
          </Typography>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 124,
    paddingVertical: SPACING.md,
  },
  optionText: { flex: 1, marginLeft: SPACING.lg },
  note: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    marginTop: 'auto',
  },
});
