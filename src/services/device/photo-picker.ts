import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker } from '../interfaces/photo-picker';

function getAssetUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.assets?.map(({ uri }) => uri) ?? [];
}

export const photoPicker: PhotoPicker = {
  async requestCameraPermission() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    return permission.granted;
  },
  async takePhoto() {
    return getAssetUris(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },
  async pickFromLibrary() {
    return getAssetUris(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
      }),
    );
  },
  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getAssetUris(result) : [];
  },
};
