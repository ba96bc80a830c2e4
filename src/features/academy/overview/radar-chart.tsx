import { pointRadial } from 'd3-shape';
import type { ReactNode } from 'react';
import { Circle, G, Line, Polygon } from 'react-native-svg';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { ChartLabel } from '../../../components/chart/chart-label';
import { useColors } from '../../../components/theme';
import type { CompetencyScore } from '../../../domain/academy/competency';
import { COMPETENCIES } from '../../../domain/academy/curriculum';

const HEIGHT = 204;
const MAX_RADIUS = 82;
const SIDE_LABEL_WIDTH = 60;
const LABEL_GAP = 8;
const LABEL_LINE_HEIGHT = 14;
const RING_FRACTIONS = [1 / 3, 2 / 3, 1];

export function RadarChart({ scores }: { scores: CompetencyScore[] }): ReactNode {
  const description = scores
    .map((score) => `${score.competency} ${formatPercent(score)}`)
    .join(', ');
  return (
    <ChartFrame height={HEIGHT} description={description}>
      {(width) => (
        <G transform={`translate(${width / 2} ${HEIGHT / 2})`}>
          <RadarPlot scores={scores} radius={Math.min(MAX_RADIUS, width / 2 - SIDE_LABEL_WIDTH)} />
        </G>
      )}
    </ChartFrame>
  );
}

function RadarPlot({ scores, radius }: { scores: CompetencyScore[]; radius: number }): ReactNode {
  const colors = useColors();
  const scorePoints = scores.map(({ percent }, index) =>
    getAxisPoint(index, (radius * percent) / 100),
  );
  return (
    <>
      {RING_FRACTIONS.map((fraction) => (
        <Polygon
          key={fraction}
          points={scores.map((_, index) => getAxisPoint(index, radius * fraction)).join(' ')}
          fill="none"
          stroke={colors.border}
        />
      ))}
      {scores.map((score, index) => (
        <RadarAxis key={score.competency} score={score} axisIndex={index} radius={radius} />
      ))}
      <Polygon
        points={scorePoints.join(' ')}
        fill={colors.accent}
        fillOpacity={0.25}
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {scorePoints.map(([x, y], index) => (
        <Circle key={index} cx={x} cy={y} r={3} fill={colors.accent} />
      ))}
    </>
  );
}

type RadarAxisProps = { score: CompetencyScore; axisIndex: number; radius: number };

function RadarAxis({ score, axisIndex, radius }: RadarAxisProps): ReactNode {
  const [x, y] = getAxisPoint(axisIndex, radius);
  const isVertical = Math.round(x) === 0;
  const labelParts = [...score.competency.split(' '), formatPercent(score)];
  return (
    <>
      <Line x2={x} y2={y} stroke={useColors().border} />
      {isVertical ? (
        <ChartLabel
          x={0}
          y={y + Math.sign(y) * 1.5 * LABEL_GAP}
          anchor="middle"
          text={labelParts.join(' ')}
        />
      ) : (
        labelParts.map((text, lineIndex) => (
          <ChartLabel
            key={text}
            x={x + Math.sign(x) * LABEL_GAP}
            y={y + (lineIndex - (labelParts.length - 1) / 2) * LABEL_LINE_HEIGHT}
            anchor={x > 0 ? 'start' : 'end'}
            text={text}
          />
        ))
      )}
    </>
  );
}

function getAxisPoint(axisIndex: number, distance: number): [number, number] {
  return pointRadial((2 * Math.PI * axisIndex) / COMPETENCIES.length, distance);
}

function formatPercent({ percent }: CompetencyScore): string {
  return `${Math.round(percent)} %`;
}
