import type { ReactNode } from 'react';
import { ChoiceInput } from '../../../components/form/choice-field';
import { createScreenStore } from '../../../context/screen-store';
import { RingCalculator } from './ring-calculator';
import { ScrollCalculator } from './scroll-calculator';

const SHAPE_LABELS = { ring: 'Ring', scroll: 'Scroll' };

const useShapeStore = createScreenStore<{ shape: keyof typeof SHAPE_LABELS }>({ shape: 'ring' });

export function RingsAndScrollsScreen(): ReactNode {
  const { shape } = useShapeStore();
  const ShapeCalculator = shape === 'ring' ? RingCalculator : ScrollCalculator;
  return (
    <ShapeCalculator
      title="Rings and scrolls"
      shapeChoice={
        <ChoiceInput
          label="Shape"
          isLabelHidden
          options={SHAPE_LABELS}
          value={shape}
          onChange={(nextShape) => useShapeStore.setState({ shape: nextShape })}
        />
      }
    />
  );
}
