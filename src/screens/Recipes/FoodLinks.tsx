import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';

import { ProLockBadge } from '../../components/base/Badge';
import { Card } from '../../components/base/Card';
import { Icon, type IconName } from '../../components/base/Icon';
import { Row } from '../../components/base/Stack';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { useServices } from '../../context/ServicesContext';
import { listStockedFoods } from '../../db/repositories/pantryItems';
import { runAction } from '../../hooks/useAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsPro, useRunWithPro } from '../../hooks/usePro';
import { getText } from '../../localization/text';
import { requirePro } from '../../services/billing/entitlement';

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
  const services = useServices();

  async function openPantry(): Promise<void> {
    // After Pro lapses, existing items stay readable.
    if ((await services.database.read(listStockedFoods)).length === 0) await requirePro(services);
    navigation.navigate('Pantry');
  }

  return (
    <Row wraps gap="sm" align="stretch">
      <LinkCard
        title={getText('myFoods.title')}
        icon="nutrition-outline"
        onPress={() => navigation.navigate('MyFoods')}
      />
      <LinkCard
        title={getText('recipes.pantry')}
        icon="basket-outline"
        isLocked={!isPro}
        onPress={() => void runAction(openPantry)}
      />
      <LinkCard
        title={getText('recipes.compare')}
        icon="swap-horizontal-outline"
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
