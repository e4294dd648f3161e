import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Icon, type IconName } from '../../../components/base/Icon';
import { Row } from '../../../components/base/Stack';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import type { Destination } from '../../../domain/diary';
import type { Food } from '../../../domain/records/food';
import { useIsPro, useRunWithPro } from '../../../hooks/usePro';
import { getText } from '../../../localization/text';
import { createScreenCallback } from '../../../navigation/screenCallback';
import type { AddFoodStep } from '../../../stores/addFoodStore';
import { COMPACT_FONT_SCALE_LIMIT, radii } from '../../../theme/tokens';

interface ShortcutProps {
  icon: IconName;
  title: string;
  label?: string;
  isLocked?: boolean;
  onPress: () => void;
}

function Shortcut({ icon, title, label = title, isLocked, onPress }: ShortcutProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={isLocked ? getText('common.proFeature', { name: label }) : label}
      onPress={onPress}
      style={styles.shortcut}
    >
      <Icon name={icon} color="primary" />
      <Text
        variant="captionStrong"
        color="primary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {title}
      </Text>
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={12} color="primary" />
        </View>
      )}
    </Touchable>
  );
}

interface ShortcutsProps {
  destination: Destination;
  onStep: (step: AddFoodStep) => void;
}

export function Shortcuts({ destination, onStep }: ShortcutsProps) {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const runWithPro = useRunWithPro();
  const onFood = createScreenCallback((food: Food) =>
    onStep({ name: 'quantity', item: { kind: 'food', food } }),
  );

  return (
    <Row gap="sm" align="stretch">
      <Shortcut
        icon="barcode-outline"
        title={getText('addFood.scan')}
        onPress={() => navigation.navigate('Scanner', { onFood })}
      />
      <Shortcut
        icon="document-text-outline"
        title={getText('addFood.label')}
        label={getText('addFood.labelFull')}
        onPress={() => navigation.navigate('FoodEditor', { isQuickLabel: true, onFood })}
      />
      <Shortcut
        icon="flash-outline"
        title={getText('addFood.quickAdd')}
        onPress={() => onStep({ name: 'quickAdd' })}
      />
      <Shortcut
        icon="sparkles-outline"
        title={getText('addFood.estimate')}
        label={getText('addFood.estimateFull')}
        isLocked={!isPro}
        onPress={() => runWithPro(() => navigation.navigate('Estimate', destination))}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  lock: { position: 'absolute', top: 6, right: spacing.sm },
}));
