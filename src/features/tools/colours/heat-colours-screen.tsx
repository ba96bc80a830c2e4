import { type ReactNode, useState } from 'react';
import { Notice } from '../../../components/banner';
import { ListCard } from '../../../components/card';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { useFormatter } from '../../../context/use-formatter';
import type { Steel } from '../../../domain/steels/steel';
import {
  getHeatColour,
  HEAT_RANGE_C,
  HEAT_SCALE,
  HEAT_SWATCHES,
} from '../../../domain/tools/heat-colours';
import {
  getMiddleC,
  listWorkingHeats,
  type WorkingHeat,
} from '../../../domain/tools/working-heats';
import { SteelPickerRow } from '../calculator/steel-picker-row';
import { useRouteSteel } from '../calculator/use-route-steel';
import { useLiveValue } from '../slider/live-value';
import { GlowingBar } from './glowing-bar';
import { HeatMarks } from './heat-marks';
import { SwatchRow } from './swatch-row';
import { TemperatureSlider } from './temperature-slider';

/** Where the slider starts for a steel that has no hardening heat. */
const MILD_STEEL_FORGING_HEAT_C = 1100;

export function HeatColoursScreen(): ReactNode {
  const [steel, selectSteel] = useRouteSteel();
  const [temperatureC, setTemperatureC] = useState(
    steel.hardening?.austenitizingTemperatureC ?? MILD_STEEL_FORGING_HEAT_C,
  );
  const liveTemperatureC = useLiveValue(temperatureC);

  return (
    <Screen title="Heat colours">
      <GlowingBar liveTemperatureC={liveTemperatureC} />
      <TemperatureSlider
        scale={HEAT_SCALE}
        rangeC={HEAT_RANGE_C}
        temperatureC={temperatureC}
        liveTemperatureC={liveTemperatureC}
        onChange={setTemperatureC}
        marks={<HeatMarks steel={steel} />}
      />
      <ListCard>
        <SteelPickerRow label="Heats for" steel={steel} onSelect={selectSteel} />
        {listWorkingHeats(steel).map((heat) => (
          <WorkingHeatRow key={heat.label} heat={heat} onSelect={setTemperatureC} />
        ))}
      </ListCard>
      <HardeningNotice steel={steel} />
      <Notice
        tone="textSecondary"
        message="Ambient light shifts the colour you see. In daylight, steel is hotter than it looks."
      />
      <SwatchTable />
    </Screen>
  );
}

type WorkingHeatRowProps = { heat: WorkingHeat; onSelect: (temperatureC: number) => void };

function WorkingHeatRow({ heat, onSelect }: WorkingHeatRowProps): ReactNode {
  const { formatReferenceRange, formatReferenceTemperature } = useFormatter();
  const { label, rangeC, isEstimate } = heat;
  return (
    <SwatchRow
      colour={getHeatColour(getMiddleC(heat))}
      title={label}
      subtitle={isEstimate ? 'Estimate' : undefined}
      temperatureText={
        rangeC.min === rangeC.max
          ? formatReferenceTemperature(rangeC.min)
          : formatReferenceRange(rangeC)
      }
      onPress={() => onSelect(getMiddleC(heat))}
    />
  );
}

function HardeningNotice({ steel: { grade, hardening } }: { steel: Steel }): ReactNode {
  const { formatReferenceTemperature } = useFormatter();
  if (hardening === null)
    return <Notice tone="textSecondary" message={`${grade} has too little carbon to harden.`} />;
  if (!hardening.isForgeHardenable) {
    return (
      <Notice
        tone="warning"
        message={`${grade} needs a measured heat and a soak. Do not harden it by colour.`}
      />
    );
  }
  return (
    <Notice
      tone="textSecondary"
      message={`A magnet lets go before ${grade} is hot enough to harden. Keep heating to ${formatReferenceTemperature(hardening.austenitizingTemperatureC)}.`}
    />
  );
}

function SwatchTable(): ReactNode {
  const { formatReferenceTemperature } = useFormatter();
  return (
    <Section title="Where each colour starts">
      <ListCard>
        {HEAT_SWATCHES.map(({ name, colour, temperatureC }) => (
          <SwatchRow
            key={name}
            colour={colour}
            title={name}
            temperatureText={formatReferenceTemperature(temperatureC)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
