import { createContext, use } from 'react';
import { useColors } from './theme';

/** True inside a card or a sheet. */
export const SurfaceContext = createContext(false);

/** Returns the fill that sets a control off from whatever it lies on. */
export function useControlFill(): string {
  const colors = useColors();
  return use(SurfaceContext) ? colors.surfaceRaised : colors.surface;
}
