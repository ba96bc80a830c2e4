import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/card';
import { ValueRow } from '../../components/list-row';
import { SPACING } from '../../components/theme';
import { useFormatter } from '../../context/use-formatter';
import { formatStep } from '../../domain/heat-treatment/format-step';
import {
  formatReading,
  READING_CONDITION_LABELS,
} from '../../domain/heat-treatment/hardness-reading';
import type { HeatTreatment } from '../../domain/heat-treatment/heat-treatment';
import { STEP_TYPE_LABELS } from '../../domain/heat-treatment/step';
import { type HeatTreatmentWarning, listWarnings } from '../../domain/heat-treatment/warnings';
import { findSteel } from '../../domain/steels/steel-library';
import { STEP_ICONS } from './step-icons';
import { WarningList } from './warning-list';

type StepsCardProps = Pick<HeatTreatment, 'steel' | 'steps'> & {
  /** Left out where hardness does not apply, as in a recipe. */
  readings?: HeatTreatment['readings'];
};

/** The steps and readings in order, each with its warnings. */
export function StepsCard({ steel, steps, readings }: StepsCardProps): ReactNode {
  const { options } = useFormatter();
  const warnings = listWarnings(
    { steel: findSteel(steel.id), steps, readings: readings ?? [] },
    options,
  );
  return (
    <ListCard>
      {steps.map((step, index) => (
        <WarnedRow
          key={`step-${index}`}
          warnings={warnings.filter(({ stepIndex }) => stepIndex === index)}
        >
          <ValueRow
            icon={STEP_ICONS[step.type]}
            label={STEP_TYPE_LABELS[step.type]}
            value={formatStep(step, options)}
          />
        </WarnedRow>
      ))}
      {readings?.map((reading, index) => (
        <WarnedRow
          key={`reading-${index}`}
          warnings={warnings.filter(({ readingIndex }) => readingIndex === index)}
        >
          <ValueRow
            icon={Gauge}
            label={READING_CONDITION_LABELS[reading.condition]}
            value={formatReading(reading, options)}
          />
        </WarnedRow>
      ))}
      {readings?.length === 0 && (
        <ValueRow icon={Gauge} label="Hardness" value="Not tested" valueColor="textSecondary" />
      )}
    </ListCard>
  );
}

function WarnedRow({
  warnings,
  children,
}: {
  warnings: HeatTreatmentWarning[];
  children: ReactNode;
}): ReactNode {
  return (
    <View style={warnings.length > 0 && styles.warnedRow}>
      {children}
      <WarningList warnings={warnings} />
    </View>
  );
}

const styles = StyleSheet.create({ warnedRow: { gap: SPACING.xs, paddingBottom: SPACING.md } });
