import { makeStyles } from '@rneui/themed';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { MAX_KCAL_PER_100 } from '../../domain/limits';
import type { Food } from '../../domain/records/food';
import { runAction } from '../../hooks/useAction';
import { useProductSearch } from '../../hooks/useProductSearch';
import { formatKcalPer100, joinDetails } from '../../localization/formatAmounts';
import { getText } from '../../localization/text';
import { navigationRef } from '../../navigation/navigationRef';
import { createScreenCallback } from '../../navigation/screenCallback';
import { resolveSearchHit } from '../../services/foods/lookUpBarcode';
import type { Product } from '../../services/openFoodFacts/results';
import { useColors } from '../../theme/useColors';
import { Button } from '../base/Button';
import { Column, Row } from '../base/Stack';
import { Caption } from '../base/Text';
import { Notice } from '../feedback/Notice';
import { SectionLabel } from '../layout/SectionLabel';
import { FoodRow } from './FoodRow';
import { OpenFoodFactsCredit } from './OpenFoodFactsCredit';

interface ProductSearchResultsProps {
  /** The submitted text. Each new value sends a request. */
  query: string;
  onPickFood: (food: Food) => void;
}

function formatHitDetails({ brand, kcal100, basis = 'g' }: Product): string {
  const hasEnergy = kcal100 !== undefined && kcal100 >= 0 && kcal100 <= MAX_KCAL_PER_100;
  return joinDetails(
    brand,
    hasEnergy ? formatKcalPer100({ kcal100, basis }) : getText('openFoodFacts.unknownNutrition'),
  );
}

/** Only the latest pick counts, and none once the results have unmounted. */
function useHitPicker(onPickFood: (food: Food) => void) {
  const services = useServices();
  const latestHitRef = useRef<Product | null>(null);
  const [pendingHit, setPendingHit] = useState<Product | null>(null);

  useEffect(
    () => () => {
      latestHitRef.current = null;
    },
    [],
  );

  async function pickHit(hit: Product): Promise<void> {
    latestHitRef.current = hit;
    setPendingHit(hit);
    const lookup = await resolveSearchHit(services, hit).finally(() =>
      setPendingHit((currentHit) => (currentHit === hit ? null : currentHit)),
    );
    if (latestHitRef.current !== hit) return;
    latestHitRef.current = null;

    if (lookup.status === 'found') {
      onPickFood(lookup.food);
      return;
    }
    const onFood = createScreenCallback(onPickFood);
    navigationRef.navigate('FoodEditor', { draft: lookup.draft, onFood });
  }

  return { pendingHit, pickHit };
}

/** Plain rows, for the footer of a list on a surface. */
export function ProductSearchResults({ query, onPickFood }: ProductSearchResultsProps) {
  const styles = useStyles();
  const { primary } = useColors();
  const { hits, failure, isLoading, hasNextPage, loadNextPage } = useProductSearch(query);
  const { pendingHit, pickHit } = useHitPicker(onPickFood);
  const spinner = <ActivityIndicator color={primary} aria-label={getText('common.loading')} />;
  const isSettled = !isLoading && !failure;

  return (
    <View>
      <SectionLabel>{getText('openFoodFacts.name')}</SectionLabel>
      {hits.map((hit) => (
        <FoodRow
          key={hit.barcode}
          name={hit.name ?? hit.barcode}
          details={formatHitDetails(hit)}
          trailing={hit === pendingHit && spinner}
          onPress={() => void runAction(() => pickHit(hit))}
        />
      ))}
      <Column style={styles.status}>
        {isLoading && (
          <Row gap="sm" style={styles.loading}>
            {spinner}
            <Caption>{getText('openFoodFacts.searching')}</Caption>
          </Row>
        )}
        {failure && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            message={`${getText(`openFoodFacts.failures.${failure}`)} ${getText('openFoodFacts.savedFoodsWork')}`}
            action={{ label: getText('common.retry'), onPress: loadNextPage }}
          />
        )}
        {isSettled && hasNextPage && (
          <Button
            title={getText('openFoodFacts.moreResults')}
            variant="secondary"
            isCompact
            onPress={loadNextPage}
          />
        )}
        {isSettled && !hasNextPage && hits.length === 0 && (
          <Caption>{getText('openFoodFacts.noResults', { query })}</Caption>
        )}
      </Column>
      {hits.length > 0 && <OpenFoodFactsCredit />}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  status: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  loading: { paddingVertical: spacing.md },
}));
