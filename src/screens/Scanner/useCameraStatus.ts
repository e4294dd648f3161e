import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useOnResume } from '../../hooks/useOnResume';
import type { CameraAccess } from '../../services/device/camera';

export type CameraStatus = CameraAccess | 'pending' | 'failed';

export function useCameraStatus() {
  const { camera, links } = useServices();
  const [status, setStatus] = useState<CameraStatus>('pending');
  const hasOpenedSettingsRef = useRef(false);

  const markFailed = useCallback(() => setStatus('failed'), []);
  const requestAccess = useCallback(() => {
    camera.requestAccess().then(setStatus, markFailed);
  }, [camera, markFailed]);

  useEffect(requestAccess, [requestAccess]);
  // Android's permission dialog also ends in a resume, so asking on every resume would loop.
  useOnResume(() => {
    if (!hasOpenedSettingsRef.current) return;
    hasOpenedSettingsRef.current = false;
    requestAccess();
  });

  function openSettings(): Promise<void> {
    hasOpenedSettingsRef.current = true;
    return links.openSystemSettings();
  }

  return { status, requestAccess, openSettings, markFailed };
}
