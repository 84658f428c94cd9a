import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { SignatureImage } from '../../components/members/SignatureImage';
import { Typography } from '../../components/text/Typography';
import { SPACING } from '../../constants/layout';
import { formatInstantDate, formatTime } from '../../domain/date-text';
import { reconcileSides } from '../../domain/document-parser/reconcile-sides';
import type { Draft } from '../../domain/draft';
import { formatFullName } from '../../domain/member';
import { useStoreSelector } from '../../redux/hooks';
import { selectMember, selectToday } from '../../redux/selectors';

interface DraftSummaryProps {
  draft: Draft;
}

/** Shows whose draft it is, so that one person's signature never reaches another's record. */
export function DraftSummary({ draft }: DraftSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { documentType, firstSide, review, signaturePng, startedAt } = draft;
  const today = useStoreSelector(selectToday);
  const member = useStoreSelector(state => selectMember(state, draft.memberId));
  const person =
    member ??
    review?.values ??
    (firstSide && reconcileSides([firstSide], documentType, today).fields);

  return (
    <Card color="background">
      <View style={styles.row}>
        <View style={styles.text}>
          <Typography variant="row" font="bold">
            {(person && formatFullName(person)) || t('enrolment.unnamed')}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {t('enrolment.startedAt', {
              date: formatInstantDate(startedAt),
              time: formatTime(startedAt),
            })}
          </Typography>
        </View>
        {signaturePng !== null && <SignatureImage signaturePng={signaturePng} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
