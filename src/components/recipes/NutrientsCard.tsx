import type { ReactNode } from 'react';

import type { IngredientNutrients } from '../../domain/recipes';
import { Card } from '../base/Card';
import { Row } from '../base/Stack';
import { Caption } from '../base/Text';
import { MacroSplitBar } from '../nutrition/MacroSplitBar';
import { NutrientColumns } from '../nutrition/NutrientColumns';

interface NutrientsCardProps {
  /** Names the amount that `nutrients` refers to. */
  title: string;
  badge?: ReactNode;
  nutrients: IngredientNutrients;
}

export function NutrientsCard({ title, badge, nutrients }: NutrientsCardProps) {
  return (
    <Card role="group" aria-label={title}>
      <Row wraps justify="space-between" gap="sm">
        <Caption>{title}</Caption>
        {badge}
      </Row>
      <NutrientColumns kcal={nutrients.kcal} grams={nutrients} />
      <MacroSplitBar grams={nutrients} />
    </Card>
  );
}
