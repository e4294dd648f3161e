import { useIsFocused } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useServices } from '../../context/ServicesContext';
import { getText } from '../../localization/text';
import type { ScannerViewProps } from '../../services/device/camera';
import { fixedColors } from '../../theme/colors';

interface CameraViewProps extends Pick<ScannerViewProps, 'onCodeScanned' | 'onError'> {
  hasAccess: boolean;
  onTypeBarcode: () => void;
  /** Drawn over the camera image, between the header and the button. */
  children: ReactNode;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function CameraView({ hasAccess, onTypeBarcode, children, ...handlers }: CameraViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { camera } = useServices();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const isActive = isFocused && !isInBackground;

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {hasAccess && (
        <View style={StyleSheet.absoluteFill}>
          <camera.ScannerView {...handlers} isActive={isActive} isTorchOn={isActive && isTorchOn} />
        </View>
      )}
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <ScreenHeader
          title={getText('scanner.title')}
          isDismissible
          actions={
            hasAccess &&
            camera.hasTorch() && (
              <IconButton
                icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
                label={getText(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
                variant={isTorchOn ? 'primary' : 'surface'}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )
          }
        />
      </View>
      {children}
      <Button
        title={getText('scanner.typeBarcode')}
        icon="keypad-outline"
        variant="secondary"
        onPress={onTypeBarcode}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: fixedColors.cameraBackground },
  // The scrim keeps the title and the status bar readable over a bright image.
  header: { backgroundColor: colors.backdrop },
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
}));
