import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { MAX_KCAL_PER_100 } from '../../domain/limits';
import type { Food } from '../../domain/records/food';
import { runAction } from '../../hooks/useAction';
import { formatKcalPer100, joinDetails } from '../../localization/formatAmounts';
import { getText } from '../../localization/text';
import { navigationRef } from '../../navigation/navigationRef';
import { createScreenCallback } from '../../navigation/screenCallback';
import { resolveSearchHit } from '../../services/foods/lookUpBarcode';
import type { Product } from '../../services/openFoodFacts/results';
import { useColors } from '../../theme/useColors';
import { FoodRow } from './FoodRow';

interface ProductHitRowsProps {
  hits: readonly Product[];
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

/** A press reads the product, and opens the Food Editor if its values are incomplete. */
export function ProductHitRows({ hits, onPickFood }: ProductHitRowsProps) {
  const { primary } = useColors();
  const { pendingHit, pickHit } = useHitPicker(onPickFood);
  return hits.map((hit) => (
    <FoodRow
      key={hit.barcode}
      name={hit.name ?? hit.barcode}
      details={formatHitDetails(hit)}
      trailing={
        hit === pendingHit && (
          <ActivityIndicator color={primary} aria-label={getText('common.loading')} />
        )
      }
      onPress={() => void runAction(() => pickHit(hit))}
    />
  ));
}
