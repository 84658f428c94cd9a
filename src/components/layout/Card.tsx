import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../themes/themes';
import { Divider } from './Divider';

interface CardProps {
  children: ReactNode;
  /** Use `background` inside a sheet, which is itself a `surface`. */
  color?: 'surface' | 'background';
}

/** Draws a divider between its children. */
export function Card({ children, color = 'surface' }: CardProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors[color] }]}>
      {Children.toArray(children).flatMap((child, index) =>
        index === 0 ? [child] : [<Divider key={index} />, child],
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, paddingHorizontal: SPACING.lg },
});
