import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { Card } from '../../components/card';
import { ChartFrame } from '../../components/chart/chart-frame';
import { Row } from '../../components/layout';
import { Text } from '../../components/text';
import { useColors } from '../../components/theme';
import { useFormatter } from '../../context/use-formatter';
import { EMPTY_DIMENSIONS } from '../../domain/dimensions';
import type { ForgingSession } from '../../domain/projects/forging-session';
import type { Project } from '../../domain/projects/project';

const HEIGHT = 60;
const MARGIN = 1;

/** Draws the stock, the work and the target from above, to one scale. Needs two of the three. */
export function OutlineCard({
  project,
  sessions,
}: {
  project: Project;
  sessions: ForgingSession[];
}): ReactNode {
  const colors = useColors();
  const { formatLengthValue } = useFormatter();
  const latestSession = sessions.findLast(
    ({ dimensions }) => dimensions.lengthMm !== null && dimensions.widthMm !== null,
  );

  const outlines = [
    {
      name: 'Stock',
      size: project.stock,
      paint: { fill: 'none', stroke: colors.steel, strokeWidth: 1.5 },
    },
    {
      name: 'Now',
      size: latestSession?.dimensions ?? EMPTY_DIMENSIONS,
      paint: { fill: colors.accent, fillOpacity: 0.28 },
    },
    {
      name: 'Target',
      size: project.target,
      paint: { fill: 'none', stroke: colors.textSecondary, strokeDasharray: '3 4' },
    },
  ].flatMap(({ name, size: { lengthMm, widthMm }, paint }) => {
    if (lengthMm === null || widthMm === null) return [];
    return [
      {
        name,
        lengthMm,
        widthMm,
        paint,
        label: `${name} ${formatLengthValue(lengthMm)} × ${formatLengthValue(widthMm)}`,
      },
    ];
  });
  if (outlines.length < 2) return null;

  const maxLengthMm = Math.max(...outlines.map(({ lengthMm }) => lengthMm));
  const maxWidthMm = Math.max(...outlines.map(({ widthMm }) => widthMm));
  return (
    <Card>
      <ChartFrame height={HEIGHT} description="Outlines seen from above, to one scale">
        {(width) => {
          const scale = Math.min(
            (width - 2 * MARGIN) / maxLengthMm,
            (HEIGHT - 2 * MARGIN) / maxWidthMm,
          );
          return outlines.map(({ name, lengthMm, widthMm, paint }) => (
            <Rect
              key={name}
              x={(width - maxLengthMm * scale) / 2}
              y={(HEIGHT - widthMm * scale) / 2}
              width={lengthMm * scale}
              height={widthMm * scale}
              rx={3}
              {...paint}
            />
          ));
        }}
      </ChartFrame>
      <Row gap="sm" justify="space-between" shouldWrap>
        {outlines.map(({ name, label }) => (
          <Text key={name} variant="caption" color={name === 'Now' ? 'accent' : 'textSecondary'}>
            {label}
          </Text>
        ))}
      </Row>
    </Card>
  );
}
