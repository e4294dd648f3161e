import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';

import { Icon } from '../../components/base/Icon';
import { IconButton } from '../../components/base/IconButton';
import { Row } from '../../components/base/Stack';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import type { Food } from '../../domain/records/food';
import { getText } from '../../localization/text';
import { createScreenCallback } from '../../navigation/screenCallback';
import { openAddFood, openQuantitySheet } from '../../stores/addFoodStore';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_TARGET, radii } from '../../theme/tokens';

export function LoggingBar() {
  const styles = useStyles();
  const navigation = useNavigation();

  function openScanner() {
    const onFood = createScreenCallback((food: Food) => openQuantitySheet({ kind: 'food', food }));
    navigation.navigate('Scanner', { onFood });
  }

  return (
    <Row gap="sm" style={styles.bar}>
      <Touchable
        onPress={() => openAddFood({ name: 'browse', focusesSearch: true })}
        style={styles.search}
      >
        <Icon name="search" size={20} color="textSecondary" />
        <Text color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {getText('addFood.search')}
        </Text>
      </Touchable>
      <IconButton
        icon="flash-outline"
        label={getText('addFood.quickAdd')}
        variant="secondary"
        onPress={() => openAddFood({ name: 'quickAdd' })}
      />
      <IconButton
        icon="barcode-outline"
        label={getText('addFood.scan')}
        variant="primary"
        onPress={openScanner}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
