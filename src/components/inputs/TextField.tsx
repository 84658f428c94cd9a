import { type ReactElement, type Ref, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/layout';
import { useColors } from '../../themes/themes';
import { FONTS } from '../../themes/typography';
import { Field, type FieldProps } from './Field';
import { FocusedInputContext } from './focused-input-context';
import { type InputColor, inputStyles } from './input-styles';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInputInstance>;
  /** Uses capitals and the monospaced font, in which 0 and O differ. */
  isCode?: boolean;
  color?: InputColor;
}

export function TextField({
  label,
  message,
  action,
  containerStyle,
  isCode,
  color = 'inputBackground',
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const setFocusedInput = useContext(FocusedInputContext);
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = colors[message?.tone ?? (isFocused ? 'success' : color)];

  return (
    <Field label={label} message={message} action={action} containerStyle={containerStyle}>
      <TextInput
        aria-label={label}
        accessibilityHint={message?.text}
        autoCapitalize={isCode ? 'characters' : 'words'}
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={event => {
          setFocusedInput(event.currentTarget as TextInputInstance);
          setIsFocused(true);
        }}
        onBlur={event => {
          setFocusedInput(null);
          setIsFocused(false);
          onBlur?.(event);
        }}
        placeholderTextColor={colors.textSecondary}
        style={[
          inputStyles.box,
          inputStyles.text,
          isCode && styles.code,
          { backgroundColor: colors[color], borderColor, color: colors.text },
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.mono },
});
