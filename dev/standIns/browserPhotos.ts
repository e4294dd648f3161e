import type { CameraAccess } from '../../src/services/device/camera';
import type { Photos } from '../../src/services/device/photos';
import { chooseFile } from './browserFiles';
import { drawImageFile } from './drawImageFile';

export function createBrowserPhotos(getCameraAccess: () => CameraAccess): Photos {
  return {
    async pickPhoto(source, maxSidePx) {
      if (source === 'camera' && getCameraAccess() !== 'granted') return { status: 'denied' };
      const file = await chooseFile('image/*');
      if (!file) return { status: 'cancelled' };
      const { canvas } = await drawImageFile(file, maxSidePx);
      const dataUrl = canvas.toDataURL('image/jpeg');
      return { status: 'picked', jpegBase64: dataUrl.slice(dataUrl.indexOf(',') + 1) };
    },
  };
}
