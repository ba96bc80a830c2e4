import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';
import { RADII, useColors } from '../../../components/theme';
import type { Swatch } from '../../../domain/shop/handle-materials';
import { PATTERN_STROKES } from './swatch-patterns';

const SIZE = 64;

export function MaterialSwatch({ swatch }: { swatch: Swatch }): ReactNode {
  return (
    <View aria-hidden style={[styles.frame, { borderColor: useColors().border }]}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 100 100">
        <Rect width={100} height={100} fill={swatch.baseColor} />
        <G fill="none" stroke={swatch.figureColor}>
          {PATTERN_STROKES[swatch.pattern].map((stroke, index) => (
            <Path key={`${swatch.pattern}-${index}`} {...stroke} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADII.field, overflow: 'hidden' },
});
