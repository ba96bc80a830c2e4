import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import { type ReactNode, useState } from 'react';
import { Notice } from '../../../components/banner';
import { ListCard } from '../../../components/card';
import { ActionRow } from '../../../components/list-row';
import { Screen } from '../../../components/screen';
import { useFormatter } from '../../../context/use-formatter';
import {
  getTemperBandRange,
  TEMPER_BANDS,
  TEMPER_RANGE_C,
} from '../../../domain/tools/temper-colours';
import { useLiveValue } from '../slider/live-value';
import { SwatchRow } from './swatch-row';
import { TemperatureSlider } from './temperature-slider';
import { TemperedBlade } from './tempered-blade';

const INITIAL_TEMPERATURE_C = 205;
const TOUGHNESS_WARNING =
  'The uses are the traditional ones. Carbon and low-alloy steels lose toughness at about {250-370C}, so keep a blade below that.';

export function TemperColoursScreen(): ReactNode {
  const { formatReferenceRange, formatContentText } = useFormatter();
  const [temperatureC, setTemperatureC] = useState(INITIAL_TEMPERATURE_C);
  const liveTemperatureC = useLiveValue(temperatureC);

  return (
    <Screen title="Temper colours">
      <TemperedBlade liveTemperatureC={liveTemperatureC} />
      <TemperatureSlider
        scale={TEMPER_BANDS}
        rangeC={TEMPER_RANGE_C}
        temperatureC={temperatureC}
        liveTemperatureC={liveTemperatureC}
        onChange={setTemperatureC}
      />
      <ListCard>
        {TEMPER_BANDS.map((band) => (
          <SwatchRow
            key={band.name}
            colour={band.colour}
            title={band.name}
            subtitle={band.uses}
            temperatureText={formatReferenceRange(getTemperBandRange(band))}
            onPress={() => setTemperatureC(band.temperatureC)}
          />
        ))}
      </ListCard>
      <Notice tone="warning" message={formatContentText(TOUGHNESS_WARNING)} />
      <Notice
        tone="textSecondary"
        message="The colours hold for clean, bright carbon steel. Oil, fingerprints and a long soak darken them, and stainless colours later. In an oven, trust a thermometer."
      />
      <ListCard>
        <ActionRow
          icon={Gauge}
          label="Temper for hardness"
          onPress={() => router.navigate('/tools/temper-for-hardness')}
        />
      </ListCard>
    </Screen>
  );
}
