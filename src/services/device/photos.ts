export type PhotoSource = 'camera' | 'library';

export type PhotoResult =
  { status: 'picked'; jpegBase64: string } | { status: 'cancelled' } | { status: 'denied' };

export interface Photos {
  /** Scales the photo down so that its longer side is at most `maxSidePx`. */
  pickPhoto(source: PhotoSource, maxSidePx: number): Promise<PhotoResult>;
}
