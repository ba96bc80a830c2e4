import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { SPACING } from '../theme';

/** The screen's gutter and the card's padding, on both sides. */
const CARD_INSET = 4 * SPACING.lg;

type ChartFrameProps = {
  height: number;
  /** What the chart shows, in a sentence, for screen readers. */
  description: string;
  children: (width: number) => ReactNode;
};

/** An SVG canvas as wide as its parent, in points, so that labels keep their size on any phone. */
export function ChartFrame({ height, description, children }: ChartFrameProps): ReactNode {
  const window = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || window.width - CARD_INSET;
  return (
    <View
      role="img"
      accessible
      aria-label={description}
      onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        {children(width)}
      </Svg>
    </View>
  );
}
