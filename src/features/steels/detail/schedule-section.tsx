import { Fragment, type ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { Card, Divider } from '../../../components/card';
import { Section } from '../../../components/section';
import { useFormatter } from '../../../context/use-formatter';
import { formatStep } from '../../../domain/heat-treatment/format-step';
import { getLibrarySchedule, STEP_FIGURES } from '../../../domain/heat-treatment/library-schedule';
import { QUENCH_MEDIUM_LABELS } from '../../../domain/heat-treatment/quench-medium';
import { STEP_TYPE_LABELS } from '../../../domain/heat-treatment/step';
import type { HardenableSteel } from '../../../domain/steels/steel';
import { formatEstimatedFigures } from '../../../domain/steels/steel-sources';
import { FigureRow } from './figure-row';

export function ScheduleSection({ steel }: { steel: HardenableSteel }): ReactNode {
  const { options, formatContentText } = useFormatter();
  return (
    <Section title="Schedule">
      <Card>
        {getLibrarySchedule(steel, options.unitSystem).map((step, index) => {
          const estimates = formatEstimatedFigures(steel, STEP_FIGURES[step.type] ?? []);
          return (
            <Fragment key={step.type}>
              {index > 0 && <Divider />}
              <FigureRow
                label={`${index + 1}. ${STEP_TYPE_LABELS[step.type]}`}
                value={formatStep(step, options)}
                caption={estimates && `Estimated ${estimates}`}
              />
            </Fragment>
          );
        })}
        {steel.notes.schedule ? (
          <Notice tone="textSecondary" message={formatContentText(steel.notes.schedule)} />
        ) : null}
      </Card>
      <LimitsCard steel={steel} />
    </Section>
  );
}

function LimitsCard({
  steel: { hardening, estimatedFigures },
}: {
  steel: HardenableSteel;
}): ReactNode {
  const { formatReferenceRange } = useFormatter();
  return (
    <Card>
      <FigureRow
        label="Quenches"
        value={hardening.acceptedMedia.map((medium) => QUENCH_MEDIUM_LABELS[medium]).join(', ')}
      />
      <Divider />
      <FigureRow
        label="Usual tempers"
        value={formatReferenceRange(hardening.temperingRangeC)}
        caption={estimatedFigures.includes('temperingRange') ? 'Estimate' : undefined}
      />
      {hardening.embrittlementRangeC && (
        <>
          <Divider />
          <FigureRow
            label="Do not temper at"
            value={formatReferenceRange(hardening.embrittlementRangeC)}
            caption="It loses toughness · Estimate"
          />
        </>
      )}
    </Card>
  );
}
