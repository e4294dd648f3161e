import { makeStyles } from '@rneui/themed';
import { Image, View } from 'react-native';

import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { Column } from '../../components/base/Stack';
import { Caption } from '../../components/base/Text';
import { getText } from '../../localization/text';
import { radii } from '../../theme/tokens';
import type { Estimate } from './useEstimate';

export function PhotoInput({ estimate }: { estimate: Estimate }) {
  const styles = useStyles();
  if (estimate.jpegBase64) {
    return (
      <View>
        <Image
          accessible
          accessibilityLabel={getText('estimate.photoLabel')}
          source={{ uri: `data:image/jpeg;base64,${estimate.jpegBase64}` }}
          resizeMode="contain"
          style={styles.photo}
        />
        <View style={styles.removeButton}>
          <IconButton
            icon="trash-outline"
            label={getText('estimate.removePhoto')}
            onPress={estimate.removePhoto}
          />
        </View>
      </View>
    );
  }

  return (
    <Column gap="sm">
      <Caption>{getText('estimate.photoHint')}</Caption>
      <Button
        title={getText('estimate.takePhoto')}
        icon="camera-outline"
        variant="secondary"
        onPress={() => estimate.pickPhoto('camera')}
      />
      <Button
        title={getText('estimate.choosePhoto')}
        icon="images-outline"
        variant="secondary"
        onPress={() => estimate.pickPhoto('library')}
      />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
