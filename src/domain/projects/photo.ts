import { z } from 'zod';
import type { LocalDate } from '../local-date';

export type Photo = {
  id: string;
  projectId: string;
  fileName: string;
  caption: string;
  date: LocalDate;
  isCover: boolean;
};
export type PixelSize = { width: number; height: number };

export const captionSchema = z.string().trim();

const MAX_PHOTO_SIDE_PX = 1600;

export function getStoredPhotoSize(sourceSize: PixelSize): PixelSize {
  return limitImageSize(sourceSize, MAX_PHOTO_SIDE_PX);
}

/** Shrinks the longer side to `maxSidePx`. Never enlarges. */
export function limitImageSize({ width, height }: PixelSize, maxSidePx: number): PixelSize {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
