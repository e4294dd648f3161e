import { makeStyles } from '@rneui/themed';

import { getFoodEmoji } from '../../domain/foodEmoji';
import { Icon } from '../base/Icon';
import { Tile } from '../base/IconTile';
import { Text } from '../base/Text';

export function FoodTile({ name }: { name: string }) {
  const styles = useStyles();
  const emoji = getFoodEmoji(name);
  return (
    <Tile>
      {emoji ? (
        <Text allowFontScaling={false} style={styles.emoji}>
          {emoji}
        </Text>
      ) : (
        <Icon name="restaurant-outline" size={20} color="textSecondary" />
      )}
    </Tile>
  );
}

const useStyles = makeStyles({ emoji: { fontSize: 22, lineHeight: 28 } });
