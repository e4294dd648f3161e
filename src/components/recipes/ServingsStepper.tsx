import { makeStyles } from '@rneui/themed';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';

import { MAX_RECIPE_SERVINGS, MIN_RECIPE_SERVINGS } from '../../domain/limits';
import { formatInputNumber, parseInputNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_TARGET, typography } from '../../theme/tokens';
import { IconButton } from '../base/IconButton';
import { Column, Row } from '../base/Stack';
import { Text } from '../base/Text';
import { FieldError } from '../form/TextField';
import type { RecipeForm } from './useRecipeForm';

const BUTTON_DIAMETER = 34;

export function ServingsStepper({ form }: { form: RecipeForm }) {
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: 'servings' });
  const servings = parseInputNumber(value) ?? 0;

  function stepServings(step: number): void {
    const nextServings = Math.max(MIN_RECIPE_SERVINGS, servings + step);
    onChange(formatInputNumber(Math.min(MAX_RECIPE_SERVINGS, nextServings)));
  }

  return (
    <Column>
      <Row>
        <Text aria-hidden style={styles.label}>
          {getText('recipeEditor.servings')}
        </Text>
        <IconButton
          icon="remove"
          label={getText('recipeEditor.fewerServings')}
          variant="secondary"
          diameter={BUTTON_DIAMETER}
          isDisabled={servings <= MIN_RECIPE_SERVINGS}
          onPress={() => stepServings(-1)}
        />
        <TextInput
          ref={ref}
          aria-label={getText('recipeEditor.servings')}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          keyboardType="decimal-pad"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton
          icon="add"
          label={getText('recipeEditor.moreServings')}
          variant="secondary"
          diameter={BUTTON_DIAMETER}
          isDisabled={servings >= MAX_RECIPE_SERVINGS}
          onPress={() => stepServings(1)}
        />
      </Row>
      <FieldError message={error?.message} />
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  label: { flex: 1 },
  input: {
    width: 52,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    fontFamily: typography.section.fontFamily,
    fontSize: typography.section.fontSize,
    color: colors.text,
    textAlign: 'center',
  },
}));
