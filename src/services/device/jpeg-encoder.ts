import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { JpegEncoder } from '../interfaces/photo-picker';

const JPEG_QUALITY = 0.8;

export const encodeJpeg: JpegEncoder = async (sourceUri, getOutputSize) => {
  const context = ImageManipulator.manipulate(sourceUri);
  let sourceImage: ImageRef | undefined;
  let outputImage: ImageRef | undefined;
  try {
    // Only the rendered size has the EXIF orientation applied.
    sourceImage = await context.renderAsync();
    outputImage = await context.resize(getOutputSize(sourceImage)).renderAsync();
    const { uri } = await outputImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return uri;
  } finally {
    sourceImage?.release();
    outputImage?.release();
    context.release();
  }
};
