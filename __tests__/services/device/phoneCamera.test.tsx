import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { CameraViewProps } from 'react-native-vision-camera';

import { createPhoneCamera } from '../../../src/services/device/phoneCamera';

const mockDevice = {
  backCamera: undefined as { hasTorch: boolean } | undefined,
  permissionStatus: 'authorized',
  requestPermission: jest.fn(async () => true),
  renderCamera: jest.fn<null, [CameraViewProps]>(() => null),
  emitQrCode: jest.fn() as (value: string | undefined) => void,
};

jest.mock('react-native-vision-camera', () => ({
  Camera: (props: CameraViewProps) => mockDevice.renderCamera(props),
  getDefaultCameraDevice: async () => mockDevice.backCamera,
  VisionCamera: {
    get cameraPermissionStatus() {
      return mockDevice.permissionStatus;
    },
    requestCameraPermission: () => mockDevice.requestPermission(),
  },
  isScannedCode: () => true,
  useObjectOutput({ onObjectsScanned }: { onObjectsScanned: (objects: object[]) => void }) {
    mockDevice.emitQrCode = (value) => onObjectsScanned([{ type: 'qr', value }]);
  },
}));

jest.mock('react-native-vision-camera-barcode-scanner', () => {
  const { OS } = jest.requireActual<{ Platform: typeof Platform }>('react-native').Platform;
  if (OS === 'ios') throw new Error('The scanner package is not linked on iOS');
  return {
    useBarcodeScannerOutput(options: { onBarcodeScanned: (barcodes: object[]) => void }) {
      mockDevice.emitQrCode = (rawValue) =>
        options.onBarcodeScanned([{ format: 'qr-code', rawValue }]);
    },
  };
});

async function renderScanner() {
  const camera = createPhoneCamera();
  await camera.requestAccess();
  const onCodeScanned = jest.fn();
  render(
    <camera.ScannerView isActive isTorchOn onCodeScanned={onCodeScanned} onError={jest.fn()} />,
  );
  return { onCodeScanned };
}

const getCameraProps = () => mockDevice.renderCamera.mock.lastCall?.[0];

describe(`createPhoneCamera on ${Platform.OS}`, () => {
  beforeEach(() => {
    mockDevice.backCamera = { hasTorch: true };
    mockDevice.permissionStatus = 'authorized';
    mockDevice.requestPermission.mockClear();
  });

  it.each([
    ['authorized', 'granted', 0],
    ['not-determined', 'granted', 1],
    ['denied', 'denied', 0],
    ['restricted', 'denied', 0],
  ])('maps permission %s to %s after %i dialogs', async (status, access, dialogCount) => {
    mockDevice.permissionStatus = status;
    expect(await createPhoneCamera().requestAccess()).toBe(access);
    expect(mockDevice.requestPermission).toHaveBeenCalledTimes(dialogCount);
  });

  it('reports no_camera without a back camera', async () => {
    mockDevice.backCamera = undefined;
    expect(await createPhoneCamera().requestAccess()).toBe('no_camera');
  });

  it.each([
    ['payload', 'payload'],
    [undefined, null],
  ])('emits a QR code with native value %s as %s', async (nativeValue, value) => {
    const { onCodeScanned } = await renderScanner();
    mockDevice.emitQrCode(nativeValue);
    expect(onCodeScanned).toHaveBeenCalledWith({ format: 'qr', value });
  });

  it('sets no torch mode before the session starts', async () => {
    await renderScanner();
    expect(getCameraProps()).toHaveProperty('torchMode', undefined);
  });

  it.each([
    [true, 'on'],
    [false, undefined],
  ])('with hasTorch %s sets torch mode %s on a started session', async (hasTorch, torchMode) => {
    mockDevice.backCamera = { hasTorch };
    await renderScanner();
    act(() => getCameraProps()?.onStarted?.());
    expect(getCameraProps()).toHaveProperty('torchMode', torchMode);
  });
});
