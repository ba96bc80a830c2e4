import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { RADII } from '../../../components/theme';
import { getJpegDataUri } from '../../../domain/documents/document';

/** The mark is shown as it prints, in either theme. */
const PAPER_COLOR = '#FFFFFF';

export function MarkImage({ jpegBase64, size }: { jpegBase64: string; size: number }): ReactNode {
  return (
    <Image
      source={{ uri: getJpegDataUri(jpegBase64) }}
      accessibilityLabel="Your maker’s mark"
      contentFit="contain"
      style={{ width: size, height: size, borderRadius: RADII.field, backgroundColor: PAPER_COLOR }}
    />
  );
}
