import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { type Formatter, useFormatter } from '../../../context/use-formatter';
import { QUENCH_MEDIUM_LABELS } from '../../../domain/heat-treatment/quench-medium';
import type { EstimableFigure, Steel } from '../../../domain/steels/steel';
import { formatHardnessRange } from '../../../domain/steels/tempering-text';
import { getEquipmentLabel } from '../equipment-badge';

type Property = {
  label: string;
  figure?: EstimableFigure;
  isProse?: boolean;
  /** Returns null where the steel has no such figure. */
  formatValue: (steel: Steel, formatter: Formatter) => string | null;
};

const PROPERTIES: Property[] = [
  {
    label: 'Working hardness',
    figure: 'workingHardness',
    formatValue: ({ hardening }) =>
      hardening && `${formatHardnessRange(hardening.workingHardnessHrc)} HRC`,
  },
  { label: 'Equipment', formatValue: getEquipmentLabel },
  {
    label: 'Forge between',
    figure: 'forging',
    formatValue: ({ forgingRangeC }, formatter) =>
      forgingRangeC && formatter.formatReferenceRange(forgingRangeC),
  },
  {
    label: 'Weld between',
    figure: 'welding',
    formatValue: ({ weldingRangeC }, formatter) =>
      weldingRangeC && formatter.formatReferenceRange(weldingRangeC),
  },
  {
    label: 'Harden from',
    figure: 'austenitizing',
    formatValue: ({ hardening }, formatter) =>
      hardening && formatter.formatReferenceTemperature(hardening.austenitizingTemperatureC),
  },
  {
    label: 'Soak',
    figure: 'soak',
    formatValue: ({ hardening }, formatter) =>
      hardening && formatter.formatDuration(hardening.soakMinutes),
  },
  {
    label: 'Quench',
    figure: 'quench',
    formatValue: ({ hardening }) => hardening && QUENCH_MEDIUM_LABELS[hardening.defaultMedium],
  },
  {
    label: 'Usual tempers',
    figure: 'temperingRange',
    formatValue: ({ hardening }, formatter) =>
      hardening && formatter.formatReferenceRange(hardening.temperingRangeC),
  },
  { label: 'Best for', isProse: true, formatValue: ({ uses }) => uses },
];

export function ComparisonTable({ steels }: { steels: Steel[] }): ReactNode {
  return (
    <ListCard>
      {PROPERTIES.map((property) => (
        <Column key={property.label} gap="xs" style={styles.row} accessible>
          <Text variant="caption" color="textSecondary">
            {property.label}
          </Text>
          <Row align="flex-start" gap="lg">
            {steels.map((steel, index) => (
              <Cell key={index} steel={steel} property={property} />
            ))}
          </Row>
        </Column>
      ))}
    </ListCard>
  );
}

function Cell({ steel, property }: { steel: Steel; property: Property }): ReactNode {
  const value = property.formatValue(steel, useFormatter());
  const isEstimate = steel.estimatedFigures.some((figure) => figure === property.figure);
  if (property.isProse || value === null) {
    return (
      <Text variant="small" isFlexible>
        {value ?? '–'}
      </Text>
    );
  }
  return (
    <Text weight="semibold" isFlexible>
      {value}
      {isEstimate && (
        <Text variant="caption" color="textSecondary">
          {' (est.)'}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
