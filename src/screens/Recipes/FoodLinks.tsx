import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';

import { ProLockBadge } from '../../components/base/Badge';
import { Card } from '../../components/base/Card';
import { Icon, type IconName } from '../../components/base/Icon';
import { Row } from '../../components/base/Stack';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { listStockedFoods } from '../../db/repositories/pantryItems';
import { foods, pantryItems } from '../../db/schema/records';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsPro, useRunWithPro } from '../../hooks/usePro';
import { getText } from '../../localization/text';

interface LinkCardProps {
  title: string;
  icon: IconName;
  isLocked?: boolean;
  onPress: () => void;
}

function LinkCard({ title, icon, isLocked, onPress }: LinkCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={isLocked ? getText('common.proFeature', { name: title }) : title}
      onPress={() => onPress()}
      style={useIsLargeText() ? styles.stackedLink : styles.link}
    >
      <Card style={styles.card}>
        <Row justify="space-between">
          <Icon name={icon} size={24} color="primary" />
          {isLocked && <ProLockBadge />}
        </Row>
        <Text variant="bodyMedium">{title}</Text>
      </Card>
    </Touchable>
  );
}

export function FoodLinks() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const runWithPro = useRunWithPro();
  const hasPantryItems = useDatabaseQuery({
    key: ['hasPantryItems'],
    tables: [pantryItems, foods],
    read: async (connection) => (await listStockedFoods(connection)).length > 0,
  });
  const openPantry = () => navigation.navigate('Pantry');

  return (
    <Row wraps gap="sm" align="stretch">
      <LinkCard
        title={getText('myFoods.title')}
        icon="nutrition-outline"
        onPress={() => navigation.navigate('MyFoods')}
      />
      <LinkCard
        title={getText('recipes.pantry')}
        icon="file-tray-stacked-outline"
        isLocked={!isPro}
        // After Pro lapses, existing items stay readable.
        onPress={hasPantryItems ? openPantry : () => runWithPro(openPantry)}
      />
      <LinkCard
        title={getText('recipes.compare')}
        icon="git-compare-outline"
        isLocked={!isPro}
        onPress={() => runWithPro(() => navigation.navigate('Compare', {}))}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  link: { flex: 1 },
  stackedLink: { width: '100%' },
  card: { flexGrow: 1, padding: spacing.md, gap: spacing.sm },
}));
