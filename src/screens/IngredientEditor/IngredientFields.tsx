import { makeStyles } from '@rneui/themed';
import { useController } from 'react-hook-form';

import { Card } from '../../components/base/Card';
import { Chip } from '../../components/base/Chip';
import { Column, Row } from '../../components/base/Stack';
import { Caption } from '../../components/base/Text';
import { TextField, type TextFieldProps } from '../../components/form/TextField';
import { isSameUnit, type AmountUnit } from '../../domain/amounts';
import { formatUnitName, formatUnitWithSize } from '../../localization/formatAmounts';
import { getText } from '../../localization/text';
import { NUTRIENT_FIELDS, type IngredientForm, type NutrientField } from './useIngredientForm';

interface LinkedFieldProps extends TextFieldProps {
  editor: IngredientForm;
  name: NutrientField | 'quantity';
}

/** A number field whose `onChangeText` updates the form, because it affects other fields too. */
function LinkedField({ editor, name, ...props }: LinkedFieldProps) {
  const {
    field: { ref, value },
    fieldState: { error },
  } = useController({ control: editor.form.control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={error?.message}
      keyboardType="decimal-pad"
      selectTextOnFocus
    />
  );
}

interface AmountFieldProps {
  editor: IngredientForm;
  units: AmountUnit[];
  onSubmit: () => void;
}

export function AmountField({ editor, units, onSubmit }: AmountFieldProps) {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <LinkedField
        editor={editor}
        name="quantity"
        label={getText('ingredientEditor.amount')}
        suffix={formatUnitName(editor.unit)}
        onChangeText={editor.changeQuantity}
        onSubmitEditing={() => onSubmit()}
        autoFocus
      />
      {units.length > 1 && (
        <Row
          wraps
          role="radiogroup"
          aria-label={getText('ingredientEditor.unit')}
          style={styles.units}
        >
          {units.map((unit, index) => (
            <Chip
              key={index}
              label={formatUnitWithSize(unit)}
              isSelected={isSameUnit(unit, editor.unit)}
              onPress={() => editor.changeUnit(unit)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

export function NutrientFieldsCard({ editor }: { editor: IngredientForm }) {
  const styles = useStyles();
  return (
    <Card>
      <Caption>
        {getText(editor.isScaling ? 'ingredientEditor.scalingHint' : 'ingredientEditor.fixedHint')}
      </Caption>
      <Row wraps gap="md" align="flex-start">
        {NUTRIENT_FIELDS.map((field) => (
          <LinkedField
            key={field}
            editor={editor}
            name={field}
            label={getText(`nutrients.${field}`)}
            suffix={getText(field === 'kcal' ? 'units.kcal' : 'units.g')}
            onChangeText={(text) => editor.changeNutrient(field, text)}
            style={styles.nutrientField}
          />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  units: { columnGap: spacing.sm },
  nutrientField: { flexGrow: 1, flexBasis: '40%' },
}));
