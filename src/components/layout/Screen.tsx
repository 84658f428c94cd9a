import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import { useColors } from '../../themes/themes';
import { KeyboardSafeView } from './KeyboardSafeView';

interface ScreenProps {
  children?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  isFooterRaised?: boolean;
}

export function Screen({ children, footer, isFooterRaised }: ScreenProps): ReactElement {
  const colors = useColors();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const raisedColors = { backgroundColor: colors.barBackground, borderColor: colors.border };

  return (
    <KeyboardSafeView style={{ backgroundColor: colors.background }}>
      <View style={[styles.content, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <View style={styles.content}>{children}</View>
        <View style={[{ paddingBottom: bottom }, isFooterRaised && [styles.raised, raisedColors]]}>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  raised: { borderTopWidth: 1 },
});
