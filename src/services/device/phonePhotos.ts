import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { Photos } from './photos';
import { scaleToFit } from './scaleToFit';

const JPEG_QUALITY = 0.8;

async function encodeScaledJpeg(uri: string, maxSidePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size includes the EXIF rotation; the picker's size can be 0.
  const original = await context.renderAsync();
  const scaled = await context.resize(scaleToFit(original, maxSidePx)).renderAsync();
  const { base64 } = await scaled.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  [scaled, original, context].forEach((nativeObject) => nativeObject.release());
  if (!base64) throw new Error(`saveAsync returned no base64 data for uri ${uri}`);
  return base64;
}

export const phonePhotos: Photos = {
  async pickPhoto(source, maxSidePx) {
    // The system's library picker runs out of process and needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    return { status: 'picked', jpegBase64: await encodeScaledJpeg(asset.uri, maxSidePx) };
  },
};
