import { makeStyles } from '@rneui/themed';
import { ActivityIndicator, View } from 'react-native';

import type { Food } from '../../domain/records/food';
import { useProductSearch } from '../../hooks/useProductSearch';
import { getText } from '../../localization/text';
import { useColors } from '../../theme/useColors';
import { Button } from '../base/Button';
import { Column, Row } from '../base/Stack';
import { Caption, Text } from '../base/Text';
import { Notice } from '../feedback/Notice';
import { SectionLabel } from '../layout/SectionLabel';
import { OpenFoodFactsCredit } from './OpenFoodFactsCredit';
import { ProductHitRows } from './ProductHitRows';

interface ProductSearchResultsProps {
  /** The submitted text. Each new value sends a request. */
  query: string;
  onPickFood: (food: Food) => void;
}

/** Plain rows, for the footer of a list on a surface. */
export function ProductSearchResults({ query, onPickFood }: ProductSearchResultsProps) {
  const styles = useStyles();
  const { primary } = useColors();
  const { hits, failure, isLoading, hasNextPage, loadNextPage } = useProductSearch(query);
  const isSettled = !isLoading && !failure;

  return (
    <View>
      <SectionLabel>{getText('openFoodFacts.name')}</SectionLabel>
      <ProductHitRows hits={hits} onPickFood={onPickFood} />
      <Column style={styles.status}>
        {isLoading && (
          <Row gap="sm" style={styles.loading}>
            <ActivityIndicator color={primary} aria-label={getText('common.loading')} />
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
          <Text color="textSecondary">{getText('openFoodFacts.noResults', { query })}</Text>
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
