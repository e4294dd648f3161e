import { useState } from 'react';

import { Button } from '../../components/base/Button';
import { runAction } from '../../hooks/useAction';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { AppThemeProvider } from '../../theme/AppThemeProvider';
import { BarcodeForm } from './BarcodeForm';
import { CameraUnavailable } from './CameraUnavailable';
import { CameraView } from './CameraView';
import { useCameraStatus } from './useCameraStatus';
import { useCodeHandler } from './useCodeHandler';
import { Viewfinder } from './Viewfinder';

export function ScannerScreen(props: ScreenProps<'Scanner'>) {
  const { status, requestAccess, openSettings, markFailed } = useCameraStatus();
  const { problem, isLookingUp, handleCode, openBarcode } = useCodeHandler(props);
  const [isTyping, setIsTyping] = useState(false);
  const { onFood } = props.route.params;

  if (isTyping) {
    return (
      <BarcodeForm
        isLookingUp={isLookingUp}
        onSubmit={openBarcode}
        onBack={() => setIsTyping(false)}
      />
    );
  }

  if (status !== 'granted' && status !== 'pending') {
    return (
      <CameraUnavailable
        status={status}
        onTypeBarcode={() => setIsTyping(true)}
        onEnterLabel={() => props.navigation.replace('FoodEditor', { isQuickLabel: true, onFood })}
      >
        {status === 'denied' && (
          <Button
            title={getText('common.openSettings')}
            onPress={() => void runAction(openSettings)}
          />
        )}
        {status === 'failed' && <Button title={getText('common.retry')} onPress={requestAccess} />}
      </CameraUnavailable>
    );
  }

  return (
    <AppThemeProvider preference="dark">
      <CameraView
        hasAccess={status === 'granted'}
        onCodeScanned={handleCode}
        onError={markFailed}
        onTypeBarcode={() => setIsTyping(true)}
      >
        <Viewfinder isLookingUp={isLookingUp} problem={problem} />
      </CameraView>
    </AppThemeProvider>
  );
}
