import { isScannedCode, useObjectOutput, type CameraOutput } from 'react-native-vision-camera';

import type { CodeFormat, ScannerViewProps } from './camera';

/** iOS has no UPC-A type: it reports that format as EAN-13 with a leading zero. */
const OBJECT_TYPES = ['ean-13', 'ean-8', 'upc-e', 'qr'] satisfies CodeFormat[];

export function useCodeOutput({ onCodeScanned }: ScannerViewProps): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const code of objects.filter(isScannedCode)) {
        const format = OBJECT_TYPES.find((type) => type === code.type);
        if (format) onCodeScanned({ format, value: code.value ?? null });
      }
    },
  });
}
