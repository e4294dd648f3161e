import { makeStyles } from '@rneui/themed';
import { StyleSheet, TextInput, View } from 'react-native';

import { Column, Row } from '../../components/base/Stack';
import { Caption, Text } from '../../components/base/Text';
import { FieldError } from '../../components/form/TextField';
import { getText } from '../../localization/text';
import { SIGN_IN_CODE_LENGTH } from '../../services/account/signIn';
import { COMPACT_FONT_SCALE_LIMIT, radii } from '../../theme/tokens';
import { normalizeDigits } from '../../utils/normalizeDigits';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Pasted text can hold spaces or words, and follows any digits that were already typed. */
function extractCode(text: string, previousCode: string): string {
  const digits = normalizeDigits(text).replace(/\D/g, '');
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : digits;
  const isReplacement =
    addedDigits.length >= SIGN_IN_CODE_LENGTH || previousCode.length === SIGN_IN_CODE_LENGTH;
  return (isReplacement && addedDigits ? addedDigits : digits).slice(0, SIGN_IN_CODE_LENGTH);
}

/** One transparent input covers the boxes, so paste and autofill work as in any other field. */
export function CodeField({ code, error, onChange }: CodeFieldProps) {
  const styles = useStyles();
  const label = getText('account.code.label');
  return (
    <Column gap="xs">
      <Caption aria-hidden>{label}</Caption>
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === code.length && styles.activeBox,
                !!error && styles.invalidBox,
              ]}
            >
              <Text variant="figure" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
                {code[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={code}
          onChangeText={(text) => onChange(extractCode(text, code))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  activeBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  // iOS ignores touches on a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
