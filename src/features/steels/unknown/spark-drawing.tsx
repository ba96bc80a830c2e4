import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { RADII } from '../../../components/theme';
import { SPARK_TEST, type SparkOutcome } from '../../../domain/steels/coupon-test';
import { getScatter } from './scatter';

const HEIGHT = 150;
/** Where the bar touches the wheel. */
const ORIGIN = { x: 52, y: 62 };
const FAN_HEIGHT = 104;

type Point = { x: number; y: number };
/** `reach` is a fraction of the free width. Each burst has `rayCount` rays. */
type SparkStyle = {
  trailCount: number;
  reach: number;
  burstCount: number;
  rayCount: number;
  color: string;
};

const SPARK_STYLES: Record<SparkOutcome, SparkStyle> = {
  bursts: { trailCount: 26, reach: 0.9, burstCount: 26, rayCount: 10, color: '#FFD98A' },
  forks: { trailCount: 20, reach: 1, burstCount: 7, rayCount: 3, color: '#FFC866' },
  streaks: { trailCount: 18, reach: 1, burstCount: 0, rayCount: 0, color: '#FFB347' },
  dull: { trailCount: 12, reach: 0.45, burstCount: 2, rayCount: 3, color: '#E2532B' },
};

/** A bar on a grinding wheel, in a dark shop in either theme. */
export function SparkDrawing({ outcome }: { outcome: SparkOutcome }): ReactNode {
  return (
    <ChartFrame
      height={HEIGHT}
      description={`Sparks from a grinding wheel: ${SPARK_TEST.outcomeLabels[outcome]}`}
    >
      {(width) => (
        <>
          <Rect width={width} height={HEIGHT} rx={RADII.field} fill="#0A0908" />
          <Circle
            cx={48}
            cy={100}
            r={38}
            fill="#57504A"
            stroke="#7A726A"
            strokeWidth={2}
            strokeDasharray="1 2"
          />
          <Circle cx={48} cy={100} r={14} fill="#2A2724" />
          <Circle cx={48} cy={100} r={5} fill="#A9B1B8" />
          <Path d="M14 18L22 12L57 57L49 63Z" fill="#A9B1B8" />
          <G transform={`translate(${ORIGIN.x} ${ORIGIN.y})`}>
            <SparkStream style={SPARK_STYLES[outcome]} freeWidth={width - ORIGIN.x - 16} />
          </G>
        </>
      )}
    </ChartFrame>
  );
}

function SparkStream({ style, freeWidth }: { style: SparkStyle; freeWidth: number }): ReactNode {
  const tips = Array.from({ length: style.trailCount }, (_, index): Point => {
    const distance = style.reach * (0.35 + 0.65 * getScatter(index, 1));
    return { x: distance * freeWidth, y: distance * FAN_HEIGHT * (getScatter(index, 2) - 0.36) };
  });
  const trails = tips.map(({ x, y }) => `M0 0Q${x / 2} ${y / 2 - x / 24} ${x} ${y}`);
  const bursts = tips
    .slice(0, style.burstCount)
    .map((tip, index) => buildBurstPath(tip, style.rayCount, index));
  return (
    <G fill="none" stroke={style.color} strokeLinecap="round">
      <Path d={trails.join('')} strokeWidth={5} strokeOpacity={0.12} />
      <Path d={trails.join('')} strokeWidth={1} strokeOpacity={0.75} />
      {bursts.length > 0 && <Path d={bursts.join('')} strokeWidth={1} />}
      <Circle r={3} fill="#FFFDEB" />
    </G>
  );
}

/** Rays open around the direction of flight: three make a fork, ten a full star. */
function buildBurstPath({ x, y }: Point, rayCount: number, seed: number): string {
  const rays = Array.from({ length: rayCount }, (_, index) => {
    const angleRadians = (index - rayCount / 2 + getScatter(index, seed)) * (Math.PI / 5);
    const length = 5 + 9 * getScatter(seed, index);
    return `M${x} ${y}l${length * Math.cos(angleRadians)} ${length * Math.sin(angleRadians)}`;
  });
  return rays.join('');
}
