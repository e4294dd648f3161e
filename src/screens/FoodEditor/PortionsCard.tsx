import { makeStyles } from '@rneui/themed';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { IconButton } from '../../components/base/IconButton';
import { Column, Row } from '../../components/base/Stack';
import { Caption } from '../../components/base/Text';
import { FieldRow } from '../../components/form/FieldRow';
import { FormField, NumberField } from '../../components/form/FormField';
import { MAX_PORTION_COUNT } from '../../domain/limits';
import { getText } from '../../localization/text';
import type { FoodForm } from './useFoodForm';

export function PortionsCard({ form: { control } }: { form: FoodForm }) {
  const styles = useStyles();
  const basis = useWatch({ control, name: 'basis' });
  const { fields, append, remove } = useFieldArray({ control, name: 'portions' });

  return (
    <Card>
      {fields.length === 0 && <Caption>{getText('foodEditor.portionsHint')}</Caption>}
      {fields.map(({ id }, index) => (
        <Row key={id} align="flex-start">
          <Column isFlexible>
            <FieldRow>
              <FormField
                control={control}
                name={`portions.${index}.name`}
                label={getText('foodEditor.portionName', { position: index + 1 })}
                placeholder={getText('foodEditor.portionNameExample')}
                autoCapitalize="none"
              />
              <NumberField
                control={control}
                name={`portions.${index}.amount`}
                label={getText('foodEditor.portionSize')}
                aria-label={getText('foodEditor.portionSizeLabel', { position: index + 1 })}
                suffix={getText(`units.${basis}`)}
              />
            </FieldRow>
          </Column>
          <Column style={styles.remove}>
            <IconButton
              icon="remove-circle-outline"
              label={getText('foodEditor.removePortion', { position: index + 1 })}
              variant="plain"
              onPress={() => remove(index)}
            />
          </Column>
        </Row>
      ))}
      {fields.length < MAX_PORTION_COUNT && (
        <Button
          title={getText('foodEditor.addPortion')}
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => append({ name: '', amount: '' })}
        />
      )}
    </Card>
  );
}

// The top margin aligns the button with the inputs, below their labels.
const useStyles = makeStyles(({ spacing }) => ({
  remove: { marginTop: spacing.xl, marginRight: -spacing.sm },
}));
