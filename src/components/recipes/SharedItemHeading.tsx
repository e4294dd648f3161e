import { makeStyles } from '@rneui/themed';

import type { SharedContent } from '../../domain/sharePayload';
import { formatKcalPer100, formatServings, joinDetails } from '../../localization/formatAmounts';
import { formatGrams } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { EstimateBadge } from '../base/Badge';
import { Column, Row } from '../base/Stack';
import { Caption, Heading } from '../base/Text';
import { FoodTile } from '../food/FoodTile';

export function getSharedName(content: SharedContent): string {
  return content.type === 'recipe' ? content.recipe.name : content.food.name;
}

function formatDetails(content: SharedContent): string {
  if (content.type === 'pantry') {
    return joinDetails(content.food.brand, formatKcalPer100(content.food));
  }
  const { servings, ingredients, cookedGrams } = content.recipe;
  return joinDetails(
    formatServings(servings, 2),
    getText('shareQr.ingredientCount', { count: ingredients.length }),
    cookedGrams !== null && getText('shareQr.cookedWeight', { grams: formatGrams(cookedGrams) }),
  );
}

/** Looks the same on the sending and the receiving phone, so that the two can be compared. */
export function SharedItemHeading({ content }: { content: SharedContent }) {
  const styles = useStyles();
  const name = getSharedName(content);
  return (
    <Row gap="md">
      <FoodTile name={name} />
      <Column isFlexible>
        <Row wraps style={styles.titleLine}>
          <Heading numberOfLines={3} style={styles.name}>
            {name}
          </Heading>
          {content.type === 'recipe' && content.recipe.isEstimate && <EstimateBadge />}
        </Row>
        <Caption>{formatDetails(content)}</Caption>
      </Column>
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  titleLine: { columnGap: spacing.sm },
  name: { flexShrink: 1 },
}));
