import { makeStyles } from '@rneui/themed';
import { TextInput } from 'react-native';

import { Column, Row } from '../../../components/base/Stack';
import { Text } from '../../../components/base/Text';
import { selectFocusedText } from '../../../components/form/selectFocusedText';
import { FieldError } from '../../../components/form/TextField';
import { fontFamilies, radii } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

interface HeroNumberInputProps {
  label: string;
  value: string;
  suffix: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

const FONT_SIZE = 48;
const DIGIT_WIDTH = 31;
const HORIZONTAL_PADDING = 12;
const MAX_LENGTH = 8;

/** A step's main number. It opens focused and selected, so typing replaces it. */
export function HeroNumberInput({
  label,
  value,
  suffix,
  error,
  onChangeText,
  onSubmit,
}: HeroNumberInputProps) {
  const styles = useStyles();
  const colors = useColors();
  const width = Math.max(2, value.length) * DIGIT_WIDTH + 2 * HORIZONTAL_PADDING;
  return (
    <Column align="center" gap="xs">
      <Row gap="sm" justify="center" style={styles.row}>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChangeText}
          onSubmitEditing={() => onSubmit()}
          placeholder="0"
          placeholderTextColor={colors.textSecondary}
          keyboardType="decimal-pad"
          maxLength={MAX_LENGTH}
          allowFontScaling={false}
          autoFocus
          selectTextOnFocus
          onFocus={() => selectFocusedText(value)}
          style={[styles.input, { width }]}
        />
        <Text variant="section" color="textSecondary" numberOfLines={2} style={styles.suffix}>
          {suffix}
        </Text>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: { alignSelf: 'stretch' },
  input: {
    flexShrink: 0,
    height: 68,
    padding: 0,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryContainer,
    color: colors.text,
    fontFamily: fontFamilies.bold,
    fontSize: FONT_SIZE,
    textAlign: 'center',
  },
  suffix: { flexShrink: 1, marginTop: spacing.lg },
}));
