import { Input } from '@rneui/base';
import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FONT_SCALE_LIMIT, MIN_TOUCH_TARGET, radii, typography } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Column } from '../base/Stack';
import { Caption, Text } from '../base/Text';
import { selectFocusedText } from './selectFocusedText';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves `label` to screen readers, where the row already names the field. */
  isLabelHidden?: boolean;
  /** A unit, shown inside the field after the value. */
  suffix?: string;
  hint?: string;
  error?: string;
  /** Shares the width of its row with the other flexible fields. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Receives the input, so that a form can focus its first invalid field. */
  ref?: (input: { focus(): void } | null) => void;
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Caption role="alert" color="error">
      {message}
    </Caption>
  );
}

/** Drawn for a card or a sheet, whose surface contrasts with the field's fill. */
export function TextField(props: TextFieldProps) {
  const {
    label,
    isLabelHidden,
    suffix,
    hint,
    error,
    isFlexible,
    style,
    onFocus,
    onBlur,
    ...inputProps
  } = props;
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column gap="xs" isFlexible={isFlexible} style={style}>
      {!isLabelHidden && <Caption aria-hidden>{label}</Caption>}
      <Input
        aria-label={label}
        maxFontSizeMultiplier={FONT_SCALE_LIMIT}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          if (inputProps.selectTextOnFocus) selectFocusedText(inputProps.value ?? '');
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        rightIcon={suffix ? <Text color="textSecondary">{suffix}</Text> : undefined}
        renderErrorMessage={false}
        placeholderTextColor={colors.textSecondary}
        containerStyle={styles.container}
        inputContainerStyle={[
          styles.box,
          isFocused && styles.focusedBox,
          !!error && styles.invalidBox,
        ]}
        inputStyle={[styles.input, inputProps.multiline && styles.multilineInput]}
        rightIconContainerStyle={styles.suffix}
      />
      {error ? <FieldError message={error} /> : hint ? <Caption>{hint}</Caption> : null}
    </Column>
  );
}

const BORDER_WIDTH = 1;

const useStyles = makeStyles(({ colors, spacing }) => ({
  container: { paddingHorizontal: 0 },
  box: {
    backgroundColor: colors.background,
    borderRadius: radii.control,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colors.divider,
    paddingHorizontal: spacing.md,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: {
    fontFamily: typography.bodyMedium.fontFamily,
    fontSize: 16,
    color: colors.text,
    minHeight: MIN_TOUCH_TARGET,
    minWidth: 0,
    paddingHorizontal: 0,
  },
  multilineInput: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
  suffix: { height: undefined, marginVertical: 0, paddingRight: 0, paddingLeft: spacing.xs },
}));
