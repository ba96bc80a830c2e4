import type { ReactNode } from 'react';
import type { Colors } from '../../../components/theme';

/** Returns SVG elements for a view box of 100 × 100. */
export type ShapeRenderer = (colors: Colors) => ReactNode;
