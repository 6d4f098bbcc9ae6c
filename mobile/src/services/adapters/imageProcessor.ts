export interface ProcessedImage {
  uri: string;
  widthPx: number;
  heightPx: number;
}

export interface JpegOptions {
  maxSidePx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /** Writes a temporary JPEG that is upright, never enlarged, and has no metadata. */
  encodeJpeg: (sourceUri: string, options: JpegOptions) => Promise<ProcessedImage>;
}
