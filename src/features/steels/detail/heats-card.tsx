import type { ReactNode } from 'react';
import { Card, CardHeader, Divider } from '../../../components/card';
import { Column } from '../../../components/layout';
import { useFormatter } from '../../../context/use-formatter';
import type { Steel } from '../../../domain/steels/steel';
import { joinDetails } from '../../../domain/text';
import { getHeatColourName } from '../../../domain/tools/heat-colours';
import type { Range } from '../../../domain/units/units';
import { FigureRow } from './figure-row';
import { GlowScale } from './glow-scale';

export function HeatsCard({ steel }: { steel: Steel }): ReactNode {
  const { forgingRangeC, weldingRangeC, estimatedFigures } = steel;
  return (
    <Card>
      <CardHeader title="At the forge" detail="Colours in a dim shop" />
      {forgingRangeC ? (
        <HeatRange
          label="Forge between"
          rangeC={forgingRangeC}
          isEstimate={estimatedFigures.includes('forging')}
        />
      ) : (
        <FigureRow label="Forge" value="No range known" caption="Usually ground from bar" />
      )}
      <Divider />
      {weldingRangeC ? (
        <HeatRange
          label="Weld between"
          rangeC={weldingRangeC}
          isEstimate={estimatedFigures.includes('welding')}
        />
      ) : (
        <FigureRow label="Weld" value="Not in an open forge" caption="It needs a sealed weld" />
      )}
    </Card>
  );
}

type HeatRangeProps = { label: string; rangeC: Range; isEstimate: boolean };

function HeatRange({ label, rangeC, isEstimate }: HeatRangeProps): ReactNode {
  const { formatReferenceRange } = useFormatter();
  const glow = describeGlow(rangeC);
  return (
    <Column gap="sm">
      <FigureRow
        label={label}
        value={formatReferenceRange(rangeC)}
        caption={joinDetails([glow, isEstimate && 'Estimate'])}
      />
      <GlowScale rangeC={rangeC} description={`On the glow scale: ${glow}`} />
    </Column>
  );
}

function describeGlow({ min, max }: Range): string {
  const coolestName = getHeatColourName(min);
  const hottestName = getHeatColourName(max);
  return coolestName === hottestName
    ? coolestName
    : `${coolestName} to ${hottestName.toLowerCase()}`;
}
