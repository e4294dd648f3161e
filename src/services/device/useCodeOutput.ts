import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type BarcodeFormat,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type { CodeFormat, ScannerViewProps } from './camera';

const CODE_FORMATS: Partial<Record<BarcodeFormat, CodeFormat>> = {
  'ean-13': 'ean-13',
  'ean-8': 'ean-8',
  'upc-a': 'upc-a',
  'upc-e': 'upc-e',
  'qr-code': 'qr',
};

const BARCODE_FORMATS = Object.keys(CODE_FORMATS) as TargetBarcodeFormat[];

/**
 * Android's implementation. iOS resolves `useCodeOutput.ios.ts` instead, because the scanner
 * package is not linked there and creates its native object on import.
 */
export function useCodeOutput({ onCodeScanned, onError }: ScannerViewProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // The preview resolution does not resolve the modules of a QR code with a 2 KB payload.
    outputResolution: 'full',
    onBarcodeScanned(barcodes) {
      for (const barcode of barcodes) {
        const format = CODE_FORMATS[barcode.format];
        if (format) onCodeScanned({ format, value: barcode.rawValue ?? null });
      }
    },
    onError,
  });
}
