import type { ReactNode } from 'react';
import { Banner } from '../../../components/banner';
import { useFormatter } from '../../../context/use-formatter';
import { formatReading } from '../../../domain/heat-treatment/hardness-reading';
import type { HeatTreatment } from '../../../domain/heat-treatment/heat-treatment';
import {
  type Disagreement,
  findDisagreement,
  getOutcome,
} from '../../../domain/heat-treatment/measured-outcome';
import { predictHeatTreatment } from '../../../domain/heat-treatment/verdict';
import { explainVerdict, getVerdictTitle } from '../../../domain/heat-treatment/verdict-text';

export function VerdictBanner({ heatTreatment }: { heatTreatment: HeatTreatment }): ReactNode {
  const { options } = useFormatter();
  const prediction = predictHeatTreatment(heatTreatment);
  const disagreement = findDisagreement(heatTreatment);
  const { tone } = getOutcome(heatTreatment);
  return (
    <>
      {disagreement && (
        <Banner
          tone={tone}
          title={`Your test: ${formatReading(disagreement.reading, options)}`}
          message={explainDisagreement(disagreement)}
        />
      )}
      <Banner
        tone={disagreement ? 'textSecondary' : tone}
        title={getVerdictTitle(prediction)}
        message={explainVerdict(heatTreatment, options)}
      />
    </>
  );
}

function explainDisagreement({ reading, isMeasuredHard }: Disagreement): string {
  if (!isMeasuredHard) {
    return 'That is softer than the estimate below, and your test outranks it. Grind through the skin and test again before you re-harden.';
  }
  if (reading.method === 'file') {
    return 'That is harder than the estimate below, and your test outranks it. Partly hardened steel skates too, so try the edge in use.';
  }
  return 'That is harder than the estimate below, and your test outranks it.';
}
