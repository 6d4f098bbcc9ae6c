import { useBottomSheetInternal } from '@gorhom/bottom-sheet';

export function useIsInSheet(): boolean {
  return useBottomSheetInternal(true) !== null;
}
