import { type ReactNode, useState } from 'react';
import { Notice } from '../../../components/banner';
import { Card, CardHeader } from '../../../components/card';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { Chip, ChipScroller } from '../../../components/chip';
import { Text } from '../../../components/text';
import { useFormatter } from '../../../context/use-formatter';
import type { HeatTreatment } from '../../../domain/heat-treatment/heat-treatment';
import {
  calculateTimeConstantSeconds,
  getQuenchPhrase,
  isMoreSevereThanAll,
  QUENCH_MEDIA,
  QUENCH_MEDIUM_LABELS,
  type QuenchMedium,
} from '../../../domain/heat-treatment/quench-medium';
import {
  getFinalQuench,
  predictQuench,
  type QuenchInput,
} from '../../../domain/heat-treatment/verdict';
import { getVerdictTitle, getVerdictTone } from '../../../domain/heat-treatment/verdict-text';
import { COOLING_PLOT_HEIGHT, CoolingCurvePlot } from './cooling-curve-plot';

/** Renders nothing for a record that has no estimate to draw. */
export function CoolingCurveCard({ heatTreatment }: { heatTreatment: HeatTreatment }): ReactNode {
  const { temperatureUnit, formatTemperature } = useFormatter();
  const [selectedMedium, setSelectedMedium] = useState<QuenchMedium | null>(null);
  const quench = getFinalQuench(heatTreatment);
  const hardening = quench?.steel?.hardening;
  if (!quench || !hardening || quench.austenitizingTemperatureC === null) return null;

  const prediction = predictQuench(quench);
  const startTemperatureC = quench.quenchStartTemperatureC ?? quench.austenitizingTemperatureC;
  const comparedMedium = selectedMedium === quench.medium ? null : selectedMedium;
  const isNoseCleared =
    calculateTimeConstantSeconds(quench.medium, quench.thicknessMm) <=
    hardening.criticalTimeConstantSeconds;
  const description = `Cooling ${getQuenchPhrase(quench.medium)} from ${formatTemperature(startTemperatureC)}: the curve ${isNoseCleared ? 'clears' : 'runs into'} the nose`;

  return (
    <>
      <Card>
        <CardHeader title="Cooling curve" detail={`Estimated · ${temperatureUnit}`} />
        <ChartFrame height={COOLING_PLOT_HEIGHT} description={description}>
          {(width) => (
            <CoolingCurvePlot
              width={width}
              hardening={hardening}
              startTemperatureC={startTemperatureC}
              thicknessMm={quench.thicknessMm}
              medium={quench.medium}
              comparedMedium={comparedMedium}
              color={prediction.verdict === 'missed_nose' ? 'danger' : 'accent'}
            />
          )}
        </ChartFrame>
        {prediction.reason === 'underheated' && (
          <Notice
            tone="textSecondary"
            message="The curve shows only the speed of cooling. No quench makes up for too little heat."
          />
        )}
        {comparedMedium && (
          <ComparisonNotice
            quench={{ ...quench, medium: comparedMedium }}
            acceptedMedia={hardening.acceptedMedia}
          />
        )}
      </Card>
      <ChipScroller>
        <Text variant="caption" color="textSecondary">
          Compare
        </Text>
        {QUENCH_MEDIA.filter((medium) => medium !== quench.medium).map((medium) => (
          <Chip
            key={medium}
            role="checkbox"
            label={QUENCH_MEDIUM_LABELS[medium]}
            isSelected={medium === comparedMedium}
            onPress={() => setSelectedMedium(medium === comparedMedium ? null : medium)}
          />
        ))}
      </ChipScroller>
    </>
  );
}

function ComparisonNotice({
  quench,
  acceptedMedia,
}: {
  quench: QuenchInput;
  acceptedMedia: QuenchMedium[];
}): ReactNode {
  const prediction = predictQuench(quench);
  const outcome = `${QUENCH_MEDIUM_LABELS[quench.medium]} (dashed line): ${getVerdictTitle(prediction).toLowerCase()}.`;
  if (isMoreSevereThanAll(quench.medium, acceptedMedia)) {
    return <Notice tone="warning" message={`${outcome} It may crack this steel.`} />;
  }
  return <Notice tone={getVerdictTone(prediction)} message={outcome} />;
}
