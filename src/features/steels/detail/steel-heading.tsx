import type { ReactNode } from 'react';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Stat } from '../../../components/stat';
import { Text } from '../../../components/text';
import { useFormatter } from '../../../context/use-formatter';
import { QUENCH_MEDIUM_LABELS } from '../../../domain/heat-treatment/quench-medium';
import {
  type EstimableFigure,
  type HardenableSteel,
  type Steel,
  STEEL_FAMILY_LABELS,
} from '../../../domain/steels/steel';
import { formatHardnessRange } from '../../../domain/steels/tempering-text';
import { formatTemperatureValue } from '../../../domain/units/format-quantity';
import { roundReferenceTemperature } from '../../../domain/units/units';
import { EquipmentBadge } from '../equipment-badge';

export function SteelHeading({ steel }: { steel: Steel }): ReactNode {
  return (
    <Column gap="xs">
      <Row gap="sm" shouldWrap>
        <Text role="heading" variant="title">
          {steel.grade}
        </Text>
        <Badge label={STEEL_FAMILY_LABELS[steel.family]} />
        <EquipmentBadge steel={steel} />
      </Row>
      <Text variant="small" color="textSecondary">
        {steel.uses}
      </Text>
    </Column>
  );
}

export function KeyFigures({
  steel: { hardening, estimatedFigures },
}: {
  steel: HardenableSteel;
}): ReactNode {
  const { options, temperatureUnit } = useFormatter();
  const hardeningC = roundReferenceTemperature(
    hardening.austenitizingTemperatureC,
    options.unitSystem,
  );
  const markEstimate = (label: string, figure: EstimableFigure): string =>
    estimatedFigures.includes(figure) ? `${label} (est.)` : label;
  return (
    <Card>
      <Row align="flex-start" shouldWrap>
        <Stat
          label={markEstimate('Harden', 'austenitizing')}
          value={formatTemperatureValue(hardeningC, options)}
          unit={temperatureUnit}
        />
        <Stat
          label={markEstimate('Quench', 'quench')}
          value={QUENCH_MEDIUM_LABELS[hardening.defaultMedium]}
        />
        <Stat
          label={markEstimate('Working HRC', 'workingHardness')}
          value={formatHardnessRange(hardening.workingHardnessHrc)}
        />
      </Row>
    </Card>
  );
}
