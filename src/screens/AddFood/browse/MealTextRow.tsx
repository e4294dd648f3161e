import { makeStyles } from '@rneui/themed';

import { Button } from '../../../components/base/Button';
import { Icon } from '../../../components/base/Icon';
import { IconButton } from '../../../components/base/IconButton';
import { Column, Row } from '../../../components/base/Stack';
import { FoodRow } from '../../../components/food/FoodRow';
import { FieldError, TextField } from '../../../components/form/TextField';
import { calculateNutrients, isSameUnit } from '../../../domain/amounts';
import { createItemLoggable, getItemSource } from '../../../domain/logItems';
import { formatUnitWithSize, joinDetails } from '../../../localization/formatAmounts';
import { formatKcal } from '../../../localization/formatNumbers';
import { getText } from '../../../localization/text';
import { showMenu } from '../../../stores/dialogStore';
import { quantitySchema } from '../quantitySchema';
import { changeRowUnit, createRowState, toItemAmount, type MealTextRowState } from './mealTextRows';

const MAX_ALTERNATIVE_COUNT = 8;

interface MealTextRowProps {
  row: MealTextRowState;
  onChange: (row: MealTextRowState) => void;
  onRemove: () => void;
}

export function MealTextRow({ row, onChange, onRemove }: MealTextRowProps) {
  const styles = useStyles();
  const { index, part, item, unit, quantityText } = row;
  const loggable = createItemLoggable(item);
  const { name } = loggable;
  const amount = toItemAmount(row)?.amount;

  function showFoodMenu() {
    showMenu(
      getText('mealText.changeFood', { query: part.query }),
      part.matches.slice(0, MAX_ALTERNATIVE_COUNT).map((match) => ({
        label: getItemSource(match.item).name,
        icon: match.item === item ? 'checkmark-circle' : 'ellipse-outline',
        onPress: () => onChange(createRowState(index, part, match)),
      })),
    );
  }

  function showUnitMenu() {
    showMenu(
      getText('quantity.unit'),
      loggable.units.map((otherUnit) => ({
        label: formatUnitWithSize(otherUnit),
        icon: isSameUnit(otherUnit, unit) ? 'checkmark-circle' : 'ellipse-outline',
        onPress: () => onChange(changeRowUnit(row, otherUnit)),
      })),
    );
  }

  return (
    <Column>
      <FoodRow
        name={name}
        badge={<Icon name="chevron-down" size={14} color="textSecondary" />}
        details={joinDetails(
          getText('mealText.typed', { text: part.text }),
          amount && formatKcal(calculateNutrients(loggable, amount).kcal),
        )}
        onPress={showFoodMenu}
        actions={
          <IconButton
            icon="close"
            iconSize={20}
            label={getText('mealText.remove', { name })}
            variant="plain"
            onPress={onRemove}
          />
        }
      />
      <Column gap="xs" style={styles.fields}>
        <Row gap="sm">
          <TextField
            label={getText('mealText.amountOf', { name })}
            isLabelHidden
            value={quantityText}
            onChangeText={(text) =>
              onChange({ ...row, quantityText: text, isQuantityEdited: true })
            }
            keyboardType="decimal-pad"
            selectTextOnFocus
            style={styles.quantity}
          />
          <Button
            title={formatUnitWithSize(unit)}
            accessibilityLabel={getText('mealText.unitOf', {
              name,
              unit: formatUnitWithSize(unit),
            })}
            variant="secondary"
            isCompact
            onPress={showUnitMenu}
            style={styles.unit}
          />
        </Row>
        <FieldError message={quantitySchema.safeParse(quantityText).error?.issues[0]?.message} />
      </Column>
    </Column>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  fields: { paddingLeft: 68, paddingRight: spacing.lg, paddingBottom: spacing.sm },
  quantity: { width: 88 },
  unit: { flexShrink: 1, minWidth: 56 },
}));
