import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/use-announcement';
import { ScrollContent } from '../layout/ScrollContent';
import { Typography } from '../text/Typography';

interface SheetContentProps {
  title: string;
  message?: string;
  children: ReactNode;
  /** Does not scroll, so it stays visible above the keyboard. */
  footer?: ReactNode;
}

export function SheetContent({
  title,
  message,
  children,
  footer,
}: SheetContentProps): ReactElement {
  useAnnouncement(title);
  return (
    <>
      <ScrollContent isContentSized style={[styles.block, styles.content]}>
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        {message !== undefined && <Typography color="textSecondary">{message}</Typography>}
        {children}
      </ScrollContent>
      {footer && <View style={styles.block}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.md, paddingBottom: SPACING.lg, paddingHorizontal: 20 },
  content: { paddingTop: SPACING.xl },
});
