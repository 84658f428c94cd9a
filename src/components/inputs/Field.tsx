import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import type { Tone } from '../../themes/colors';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../text/Typography';

/** A validation error or a flag. */
export interface FieldMessage {
  tone: Tone;
  text: string;
}

export interface FieldProps {
  label: string;
  message?: FieldMessage;
  action?: { label: string; onPress(): unknown };
  containerStyle?: ViewProps['style'];
}

/** Draws the label above an input, and its message below. */
export function Field({
  label,
  message,
  action,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={containerStyle}>
      <View style={styles.header}>
        <Typography variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </Typography>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Typography font="medium" color="success" style={styles.label}>
              {action.label}
            </Typography>
          </Touchable>
        )}
      </View>
      {children}
      {message && (
        <Typography variant="caption" color={message.tone} style={styles.message}>
          {message.text}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-end',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  label: { paddingBottom: 6 },
  action: {
    alignItems: 'flex-end',
    flexShrink: 1,
    justifyContent: 'flex-end',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  message: { marginTop: SPACING.xs },
});
