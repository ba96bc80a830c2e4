import { arc } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Text } from '../../../components/text';
import { useColors } from '../../../components/theme';
import { isPassingScore, MAX_SCORE } from '../../../domain/academy/progress';

const RADIUS = 84;
const SIZE = 2 * RADIUS;
const SEGMENT_RADIANS = (2 * Math.PI) / MAX_SCORE;

const createSegmentPath = arc<number>()
  .innerRadius(RADIUS - 12)
  .outerRadius(RADIUS)
  .cornerRadius(6)
  .padAngle(0.07)
  .startAngle((index) => index * SEGMENT_RADIANS)
  .endAngle((index) => (index + 1) * SEGMENT_RADIANS);

export function ScoreRing({ score }: { score: number }): ReactNode {
  const colors = useColors();
  const scoreColor = isPassingScore(score) ? colors.success : colors.warning;
  return (
    <View role="img" accessible aria-label={`${score} of ${MAX_SCORE} right`} style={styles.ring}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}
        style={styles.segments}
      >
        {Array.from({ length: MAX_SCORE }, (_, index) => (
          <Path
            key={index}
            d={createSegmentPath(index) ?? ''}
            fill={index < score ? scoreColor : colors.border}
          />
        ))}
      </Svg>
      <Text variant="display">{`${score}/${MAX_SCORE}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  segments: { position: 'absolute' },
});
