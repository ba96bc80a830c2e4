import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import { useColors } from '../../../components/theme';
import type { ItemInput } from '../../../domain/shop/inventory-item';
import { BAR_SHAPE_RENDERERS } from './bar-shapes';
import { SECTION_SHAPE_RENDERERS } from './section-shapes';
import { TOOL_SHAPE_RENDERERS } from './tool-shapes';

const SHAPE_RENDERERS = {
  ...BAR_SHAPE_RENDERERS,
  ...TOOL_SHAPE_RENDERERS,
  ...SECTION_SHAPE_RENDERERS,
};
const CORNER_RADIUS_RATIO = 0.2;

export type DrawingSubject = keyof typeof SHAPE_RENDERERS;

export function ShopDrawing({
  subject,
  size,
}: {
  subject: DrawingSubject;
  size: number;
}): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={{ backgroundColor: colors.surfaceRaised, borderRadius: size * CORNER_RADIUS_RATIO }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {SHAPE_RENDERERS[subject](colors)}
      </Svg>
    </View>
  );
}

/** Draws an item's category; for bar stock, its shape. */
export function ItemDrawing({ item, size }: { item: ItemInput; size: number }): ReactNode {
  return (
    <ShopDrawing
      subject={item.category === 'bar_stock' ? item.stockShape : item.category}
      size={size}
    />
  );
}
