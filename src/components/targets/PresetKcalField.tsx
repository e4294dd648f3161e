import { makeStyles } from '@rneui/themed';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';

import { getText } from '../../localization/text';
import { COMPACT_FONT_SCALE_LIMIT, radii, typography } from '../../theme/tokens';
import { Column, Row } from '../base/Stack';
import { Text } from '../base/Text';
import { FieldError } from '../form/TextField';
import type { TargetsForm } from './useTargetsForm';

/** The summary's kcal figure as an input. */
export function PresetKcalField({ control }: Pick<TargetsForm, 'control'>) {
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'presetKcal' });
  return (
    <Column align="center" gap="xs">
      <Row wraps gap="sm" justify="center">
        <TextInput
          ref={ref}
          aria-label={getText('targets.kcalLabel')}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          keyboardType="number-pad"
          maxLength={5}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          selectTextOnFocus
          style={styles.input}
        />
        <Text color="textSecondary">{getText('targets.kcalPerDay')}</Text>
      </Row>
      <FieldError message={error?.message} />
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    width: 148,
    minHeight: 52,
    padding: 0,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: typography.hero.fontFamily,
    fontSize: typography.hero.fontSize,
    textAlign: 'center',
  },
}));
