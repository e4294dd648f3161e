import type { ComponentType } from 'react';

export type CodeFormat = 'ean-13' | 'ean-8' | 'upc-a' | 'upc-e' | 'qr';

export interface ScannedCode {
  format: CodeFormat;
  /** Null when the camera detected a code and could not decode it. */
  value: string | null;
}

export type CameraAccess = 'granted' | 'denied' | 'no_camera';

export interface ScannerViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that contains a code. */
  onCodeScanned: (code: ScannedCode) => void;
  onError: (error: Error) => void;
}

export interface Camera {
  /** Shows the system permission dialog if the user has not answered it yet. */
  requestAccess(): Promise<CameraAccess>;
  hasTorch(): boolean;
  /** Fills its parent. Render it only after `requestAccess` resolves to `granted`. */
  ScannerView: ComponentType<ScannerViewProps>;
}
