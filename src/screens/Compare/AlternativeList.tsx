import { makeStyles } from '@rneui/themed';
import { ActivityIndicator, View } from 'react-native';

import { ListCard } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { RadioIcon } from '../../components/base/OptionCard';
import { Column, Row } from '../../components/base/Stack';
import { Caption, Heading, Text } from '../../components/base/Text';
import { Notice } from '../../components/feedback/Notice';
import { FoodRow } from '../../components/food/FoodRow';
import { ProductHitRows } from '../../components/food/ProductHitRows';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { calculateProteinPer100Kcal } from '../../domain/comparison';
import type { Basis } from '../../domain/records/fields';
import type { Food } from '../../domain/records/food';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatKcalPer100, joinDetails } from '../../localization/formatAmounts';
import { formatGrams, formatKcal } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { useColors } from '../../theme/useColors';
import type { Alternatives } from './useAlternatives';

interface AlternativeListProps {
  alternatives: Alternatives;
  subjectBasis: Basis;
  onPickFood: (food: Food) => void;
  onSearch: () => void;
}

/** The unit is stated only where it differs from that of the compared food. */
function formatDetails(food: Food, subjectBasis: Basis): string {
  return joinDetails(
    food.basis === subjectBasis ? formatKcal(food.kcal100) : formatKcalPer100(food),
    getText('compare.protein', { grams: formatGrams(food.protein100, 1) }),
  );
}

function SearchStatus({ alternatives }: { alternatives: Alternatives }) {
  const styles = useStyles();
  const { primary } = useColors();
  const { isSearching, searchFailure, retrySearch, localFoods, products, incompleteHits } =
    alternatives;

  if (isSearching) {
    return (
      <Row gap="sm" style={styles.status}>
        <ActivityIndicator color={primary} aria-label={getText('common.loading')} />
        <Column isFlexible>
          <Caption>{getText('openFoodFacts.searching')}</Caption>
        </Column>
      </Row>
    );
  }
  if (searchFailure) {
    return (
      <View style={styles.status}>
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={getText(`openFoodFacts.failures.${searchFailure}`)}
          action={{ label: getText('common.retry'), onPress: retrySearch }}
        />
      </View>
    );
  }
  if (localFoods.length + products.length + incompleteHits.length > 0) return null;
  return (
    <Text color="textSecondary" style={styles.status}>
      {getText('compare.noSimilarFoods')}
    </Text>
  );
}

export function AlternativeList(props: AlternativeListProps) {
  const styles = useStyles();
  const { localFoods, products, incompleteHits, selectedFood, chooseFood } = props.alternatives;
  const isLargeText = useIsLargeText();
  const hasFoods = localFoods.length + products.length > 0;

  function renderRow(food: Food) {
    const isSelected = food.id === selectedFood?.id;
    const proteinDensity = (
      <Text variant="bodyStrong" isTabular>
        {formatGrams(calculateProteinPer100Kcal(food), 1)}
      </Text>
    );
    return (
      <FoodRow
        key={food.id}
        role="radio"
        aria-checked={isSelected}
        name={food.name}
        details={
          <>
            {food.brand ? <Caption numberOfLines={1}>{food.brand}</Caption> : null}
            <Caption>{formatDetails(food, props.subjectBasis)}</Caption>
            {isLargeText && proteinDensity}
          </>
        }
        trailing={
          <Row gap="sm">
            {!isLargeText && proteinDensity}
            <RadioIcon isSelected={isSelected} />
          </Row>
        }
        onPress={() => chooseFood(food)}
      />
    );
  }

  return (
    <ListCard>
      <Column style={styles.list}>
        <Row wraps justify="space-between" style={styles.heading}>
          <Heading>{getText('compare.similarFoods')}</Heading>
          {hasFoods && <Caption>{getText('compare.sortedBy')}</Caption>}
        </Row>
        <View role="radiogroup" aria-label={getText('compare.similarFoods')}>
          {localFoods.map(renderRow)}
          {products.length + incompleteHits.length > 0 && (
            <SectionLabel>{getText('openFoodFacts.name')}</SectionLabel>
          )}
          {products.map(renderRow)}
        </View>
        <ProductHitRows hits={incompleteHits} onPickFood={props.onPickFood} />
        <SearchStatus alternatives={props.alternatives} />
      </Column>
      <ListRow
        icon="search"
        title={getText('compare.searchAlternative')}
        subtitle={getText('compare.searchAlternativeHint')}
        onPress={props.onSearch}
      />
    </ListCard>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  list: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  heading: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs, columnGap: spacing.sm },
  status: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
