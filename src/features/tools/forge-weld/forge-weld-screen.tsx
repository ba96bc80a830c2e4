import type { ReactNode } from 'react';
import { Banner, Notice } from '../../../components/banner';
import { ListCard } from '../../../components/card';
import { ValueRow } from '../../../components/list-row';
import { Screen } from '../../../components/screen';
import { createScreenStore } from '../../../context/screen-store';
import { useFormatter } from '../../../context/use-formatter';
import type { Steel } from '../../../domain/steels/steel';
import { getSteel } from '../../../domain/steels/steel-library';
import {
  explainUnweldableSteels,
  FLUX_LABELS,
  type ForgeWeldWindow,
  getForgeWeldWindow,
  listWeldDifficulties,
  selectFlux,
} from '../../../domain/tools/forge-weld';
import { getHeatColourName } from '../../../domain/tools/heat-colours';
import { DEFAULT_STEEL } from '../calculator/default-inputs';
import { ResultCard } from '../calculator/result-card';
import { SteelPickerRow } from '../calculator/steel-picker-row';
import { WeldWindowChart } from './weld-window-chart';

const useWeldSteels = createScreenStore({
  firstSteel: DEFAULT_STEEL,
  secondSteel: getSteel('15n20'),
});

export function ForgeWeldScreen(): ReactNode {
  const { firstSteel, secondSteel } = useWeldSteels();
  const steels = [firstSteel, secondSteel];
  const weldWindow = getForgeWeldWindow(firstSteel, secondSteel);
  return (
    <Screen title="Forge weld">
      {weldWindow ? (
        <WeldAdvice steels={steels} weldWindow={weldWindow} />
      ) : (
        <Banner
          tone="danger"
          title="Not weldable in an open forge"
          message={explainUnweldableSteels(steels)}
        />
      )}
      <ListCard>
        <SteelPickerRow
          label="First steel"
          steel={firstSteel}
          onSelect={(steel) => useWeldSteels.setState({ firstSteel: steel })}
        />
        <SteelPickerRow
          label="Second steel"
          steel={secondSteel}
          onSelect={(steel) => useWeldSteels.setState({ secondSteel: steel })}
        />
      </ListCard>
      <Notice
        tone="textSecondary"
        message="The ranges are estimates by carbon content. Sparks from the steel mean that it is burning. Hot flux sprays at the first blow, so cover your eyes and skin."
      />
    </Screen>
  );
}

function WeldAdvice({
  steels,
  weldWindow,
}: {
  steels: Steel[];
  weldWindow: ForgeWeldWindow;
}): ReactNode {
  const { formatReferenceRange } = useFormatter();
  const windowC = { min: weldWindow.minTemperatureC, max: weldWindow.maxTemperatureC };
  const [value, unit] = formatReferenceRange(windowC).split(' ');
  const difficulties = listWeldDifficulties(steels, weldWindow);
  return (
    <>
      <ResultCard
        answer={{ label: 'Welding heat', value, unit }}
        drawing={<WeldWindowChart steels={steels} windowC={windowC} />}
      />
      {difficulties.length > 0 && (
        <Banner tone="warning" title="A difficult weld" message={difficulties.join(' ')} />
      )}
      <ListCard>
        <ValueRow label="Flux" value={FLUX_LABELS[selectFlux(weldWindow)]} />
        <ValueRow label="Colour" value={getHeatColourName((windowC.min + windowC.max) / 2)} />
      </ListCard>
    </>
  );
}
