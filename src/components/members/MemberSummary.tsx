import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { getCurrentDocument } from '../../domain/member';
import { useHasLargeText } from '../../hooks/use-has-large-text';
import type { Member } from '../../types/api';
import { Typography } from '../text/Typography';
import { DocumentCaption } from './DocumentCaption';
import { InitialsAvatar } from './InitialsAvatar';
import { StatusChip } from './StatusChip';

interface MemberSummaryProps {
  member: Member;
}

export function MemberSummary({ member }: MemberSummaryProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const document = getCurrentDocument(member);
  const statusChip = <StatusChip expiryDate={document.expiryDate} />;

  return (
    <View style={styles.row}>
      <InitialsAvatar member={member} />
      <View style={styles.text}>
        <Typography variant="row" numberOfLines={2}>
          <Typography variant="row" font="bold">
            {member.surname}
          </Typography>{' '}
          {member.givenNames}
        </Typography>
        <DocumentCaption document={document} color="textSecondary" />
        {hasLargeText && statusChip}
      </View>
      {!hasLargeText && statusChip}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 10, paddingVertical: SPACING.md },
  text: { alignItems: 'flex-start', flex: 1 },
});
