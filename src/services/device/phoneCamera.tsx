import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  getDefaultCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';

import type { Camera, ScannerViewProps } from './camera';
import { useCodeOutput } from './useCodeOutput';

async function requestPermission(): Promise<boolean> {
  const status = VisionCamera.cameraPermissionStatus;
  if (status === 'not-determined') return VisionCamera.requestCameraPermission();
  return status === 'authorized';
}

export function createPhoneCamera(): Camera {
  let hasTorch = false;

  function ScannerView(props: ScannerViewProps) {
    const { isActive, isTorchOn, onError } = props;
    const codeOutput = useCodeOutput(props);
    const [isRunning, setIsRunning] = useState(false);
    // Setting any torch mode fails on a device without a torch and on a session that is stopped.
    const canSetTorchMode = hasTorch && isActive && isRunning;
    const torchMode = isTorchOn ? 'on' : 'off';

    return (
      <CameraView
        style={StyleSheet.absoluteFill}
        device="back"
        isActive={isActive}
        outputs={[codeOutput]}
        torchMode={canSetTorchMode ? torchMode : undefined}
        enableNativeTapToFocusGesture
        onStarted={() => setIsRunning(true)}
        onStopped={() => setIsRunning(false)}
        onError={onError}
      />
    );
  }

  return {
    async requestAccess() {
      const device = await getDefaultCameraDevice('back');
      if (!device) return 'no_camera';
      hasTorch = device.hasTorch;
      return (await requestPermission()) ? 'granted' : 'denied';
    },
    hasTorch: () => hasTorch,
    ScannerView,
  };
}
