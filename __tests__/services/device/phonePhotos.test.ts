import { phonePhotos } from '../../../src/services/device/phonePhotos';

const mockPicker = {
  isPermissionGranted: true,
  assets: null as { uri: string }[] | null,
  resize: jest.fn(),
};

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: mockPicker.isPermissionGranted }),
  launchCameraAsync: async () => ({ assets: mockPicker.assets }),
  launchImageLibraryAsync: async () => ({ assets: mockPicker.assets }),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockPicker.resize.mockReturnThis(),
      release: jest.fn(),
      renderAsync: async () => ({
        width: 3024,
        height: 4032,
        release: jest.fn(),
        saveAsync: async () => ({ base64: 'anBlZw==' }),
      }),
    }),
  },
}));

describe('phonePhotos', () => {
  beforeEach(() => {
    mockPicker.isPermissionGranted = true;
    mockPicker.assets = [{ uri: 'file:///photo.heic' }];
  });

  it.each([
    ['camera', 'denied'],
    ['library', 'picked'],
  ] as const)('without camera permission resolves source %s as %s', async (source, status) => {
    mockPicker.isPermissionGranted = false;
    expect(await phonePhotos.pickPhoto(source, 1024)).toMatchObject({ status });
  });

  it('reports a cancelled picker', async () => {
    mockPicker.assets = null;
    expect(await phonePhotos.pickPhoto('camera', 1024)).toEqual({ status: 'cancelled' });
  });

  it('scales the longer side of a portrait photo to maxSidePx', async () => {
    await phonePhotos.pickPhoto('camera', 1024);
    expect(mockPicker.resize).toHaveBeenLastCalledWith({ width: 768, height: 1024 });
  });
});
