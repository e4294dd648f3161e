import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

export function Tile({ children }: { children: ReactNode }) {
  return (
    <View style={useStyles().tile} aria-hidden>
      {children}
    </View>
  );
}

export function IconTile({ icon, isDestructive }: { icon: IconName; isDestructive?: boolean }) {
  return (
    <Tile>
      <Icon name={icon} size={20} color={isDestructive ? 'error' : 'primary'} />
    </Tile>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
