import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { Typography } from '../text/Typography';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <Typography role="heading" variant="heading" isCentered>
        {title}
      </Typography>
      <Typography color="textSecondary" isCentered>
        {message}
      </Typography>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    flexGrow: 1,
    gap: SPACING.sm,
    justifyContent: 'center',
    maxWidth: 300,
    paddingVertical: SPACING.md,
  },
  illustration: { marginBottom: SPACING.md },
  action: { marginTop: SPACING.md, minWidth: 160 },
});
