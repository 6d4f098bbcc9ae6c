export interface DepthScanner {
  isSupported: () => boolean;
}
