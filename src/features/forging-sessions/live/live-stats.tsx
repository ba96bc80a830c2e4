import type { ReactNode } from 'react';
import { Card } from '../../../components/card';
import { Row } from '../../../components/layout';
import { Stat } from '../../../components/stat';
import { useCurrentTime } from '../../../context/use-current-time';
import { useFormatter } from '../../../context/use-formatter';
import { useFuelRate } from '../../../context/use-fuel-rate';
import { calculateFuelCostCents } from '../../../domain/fuel-rate';
import { getForgeTimeMs, type LiveSession } from '../../../domain/projects/live-session';
import { formatTimer } from '../../../domain/units/format-timer';

export function LiveStats({ session }: { session: LiveSession }): ReactNode {
  const { formatMoney } = useFormatter();
  const { data: fuelRate } = useFuelRate();
  const forgeTimeMs = getForgeTimeMs(session, useCurrentTime());
  const lastHeatOffsetMs = session.heatOffsetsMs.at(-1);
  return (
    <Card>
      <Row gap="sm" align="flex-start">
        <Stat align="center" label="Forge time" value={formatTimer(forgeTimeMs)} />
        <Stat
          align="center"
          label="Since last heat"
          value={lastHeatOffsetMs === undefined ? '–' : formatTimer(forgeTimeMs - lastHeatOffsetMs)}
        />
        {fuelRate && (
          <Stat
            align="center"
            label="Fuel so far"
            value={formatMoney(calculateFuelCostCents(fuelRate, forgeTimeMs / 60_000))}
          />
        )}
      </Row>
    </Card>
  );
}
