import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { CameraPermission, DocumentPicker, ImagePicker } from '../pickers';

function listUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

export const nativeCameraPermission: CameraPermission = {
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};

export const nativeImagePicker: ImagePicker = {
  takePhoto: async () => listUris(await launchCameraAsync()),
  pickPhotos: async (maxCount) =>
    listUris(
      await launchImageLibraryAsync({
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }),
    ),
  recoverPhotos: async () => {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listUris(result) : [];
  },
};

export const nativeDocumentPicker: DocumentPicker = {
  pickPdf: async () => {
    const contentType = 'application/pdf';
    const asset = (await getDocumentAsync({ type: contentType })).assets?.[0];
    return asset
      ? { uri: asset.uri, fileName: asset.name, contentType, byteCount: asset.size }
      : null;
  },
};
