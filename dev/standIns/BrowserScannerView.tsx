import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useState, type CSSProperties } from 'react';

import type { ScannedCode, ScannerViewProps } from '../../src/services/device/camera';
import { drawImageFile } from './drawImageFile';
import { toScannedCode } from './toScannedCode';

const FRAME_COUNT = 5;
const FRAME_INTERVAL_MS = 33;
const MAX_IMAGE_SIDE_PX = 2600;

/** Resolves to null when `file` is not an image of a readable QR code. */
async function decodeQrImage(file: File): Promise<string | null> {
  const context = await drawImageFile(file, MAX_IMAGE_SIDE_PX).catch(() => null);
  if (!context) return null;
  const { width, height } = context.canvas;
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data ?? null;
}

export function BrowserScannerView({ isActive, isTorchOn, onCodeScanned }: ScannerViewProps) {
  const [visibleCode, setVisibleCode] = useState<ScannedCode | null>(null);

  const emitFrame = useEffectEvent((code: ScannedCode) => {
    if (isActive) onCodeScanned(code);
  });

  useEffect(() => {
    if (!visibleCode) return;
    const timers = Array.from({ length: FRAME_COUNT }, (_, frameIndex) =>
      setTimeout(() => emitFrame(visibleCode), frameIndex * FRAME_INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [visibleCode]);

  function scanText(input: HTMLInputElement) {
    if (input.value) setVisibleCode(toScannedCode(input.value));
    input.value = '';
  }

  async function scanImage(input: HTMLInputElement) {
    const file = input.files?.[0];
    input.value = '';
    if (file) setVisibleCode({ format: 'qr', value: await decodeQrImage(file) });
  }

  return (
    <div style={{ ...styles.view, filter: isTorchOn ? 'brightness(1.5)' : undefined }}>
      <div style={styles.controls}>
        <input
          aria-label="Simulated code"
          placeholder="Simulated code, then Enter"
          style={{ ...styles.control, flex: 1 }}
          onKeyDown={(event) => event.key === 'Enter' && scanText(event.currentTarget)}
        />
        <label style={{ ...styles.control, position: 'relative' }}>
          Image
          <input
            aria-label="Simulated image"
            type="file"
            accept="image/*"
            style={styles.fileInput}
            onChange={(event) => void scanImage(event.currentTarget)}
          />
        </label>
      </div>
    </div>
  );
}

const styles = {
  view: {
    position: 'absolute',
    inset: 0,
    background: 'radial-gradient(circle at 50% 45%, #3a4250, #0c0f14 75%)',
  },
  controls: { position: 'absolute', top: 116, left: 48, right: 48, display: 'flex', gap: 8 },
  control: {
    padding: '0 12px',
    border: 0,
    borderRadius: 16,
    background: '#ffffff14',
    color: '#d5dae3',
    font: '12px/32px system-ui, sans-serif',
  },
  fileInput: { position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' },
} satisfies Record<string, CSSProperties>;
