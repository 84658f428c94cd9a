import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/use-announcement';
import { ScrollContent } from '../layout/ScrollContent';
import { Typography } from '../text/Typography';

interface SheetContentProps {
  title: string;
  message?: string;
  children: ReactNode;
}

export function SheetContent({ title, message, children }: SheetContentProps): ReactElement {
  useAnnouncement(title);
  return (
    <ScrollContent style={styles.content}>
      <Typography role="heading" variant="heading">
        {title}
      </Typography>
      {message !== undefined && <Typography color="textSecondary">{message}</Typography>}
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: 20, paddingTop: SPACING.xl },
});
