import { scaleToFit } from '../../src/services/device/scaleToFit';

/** Draws `file` on white, scaled down to `maxSidePx`. Rejects when it is not an image. */
export async function drawImageFile(
  file: File,
  maxSidePx: number,
): Promise<CanvasRenderingContext2D> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = scaleToFit(bitmap, maxSidePx);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas.getContext("2d") returned null');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context;
}
