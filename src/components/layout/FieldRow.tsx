import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/use-has-large-text';

interface FieldRowProps {
  children: ReactNode;
}

/** Lays out fields in equal columns, or one below the other when the text is large. */
export function FieldRow({ children }: FieldRowProps): ReactElement {
  const isStacked = useHasLargeText();
  return (
    <View style={[styles.group, !isStacked && styles.row]}>
      {Children.map(children, child => (
        <View style={!isStacked && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
