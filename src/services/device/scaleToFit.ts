interface ImageSize {
  width: number;
  height: number;
}

/** Keeps the aspect ratio and never enlarges. The result is in whole pixels. */
export function scaleToFit({ width, height }: ImageSize, maxSidePx: number): ImageSize {
  const factor = Math.min(1, maxSidePx / Math.max(width, height));
  const scaleSide = (sidePx: number) => Math.max(1, Math.round(sidePx * factor));
  return { width: scaleSide(width), height: scaleSide(height) };
}
