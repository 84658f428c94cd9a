import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { Card } from '../layout/Card';
import { Typography } from '../text/Typography';

interface NoticeTextProps {
  text: string;
}

export function NoticeText({ text }: NoticeTextProps): ReactElement {
  return (
    <Card>
      <Typography style={styles.text}>{text}</Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { lineHeight: 23, paddingVertical: SPACING.lg },
});
