import type { ReactNode } from 'react';
import { RingCalculator } from './ring-calculator';
import { ScrollCalculator } from './scroll-calculator';
import { useShapeStore } from './shape-screen';

export function RingsAndScrollsScreen(): ReactNode {
  return useShapeStore().shape === 'ring' ? <RingCalculator /> : <ScrollCalculator />;
}
