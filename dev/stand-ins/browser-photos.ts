import type { JpegEncoder, PhotoPicker } from '../../src/services/interfaces/photo-picker';
import { chooseFiles } from './browser-file-chooser';

function createObjectUrls(files: File[]): string[] {
  return files.map((file) => URL.createObjectURL(file));
}

export function createBrowserPhotoPicker(isCameraAllowed: boolean): PhotoPicker {
  return {
    requestCameraPermission: async () => isCameraAllowed,
    takePhoto: async () =>
      createObjectUrls(await chooseFiles({ accept: 'image/*', capture: 'environment' })),
    pickFromLibrary: async () =>
      createObjectUrls(await chooseFiles({ accept: 'image/*', multiple: true })),
    getPendingPhotos: async () => [],
  };
}

export const encodeJpegInBrowser: JpegEncoder = async (sourceUri, getOutputSize) => {
  const image = Object.assign(new Image(), { src: sourceUri });
  await image.decode();
  const size = getOutputSize({ width: image.naturalWidth, height: image.naturalHeight });
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
  return canvas.toDataURL('image/jpeg', 0.8);
};
