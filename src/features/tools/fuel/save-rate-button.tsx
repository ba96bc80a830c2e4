import type { ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { Button } from '../../../components/button';
import { useReportedMutation } from '../../../components/dialogs/use-reported-mutation';
import { useServices } from '../../../context/services-context';
import { useFormatter } from '../../../context/use-formatter';
import { calculateFuelCostCents, FUEL_LABELS, type FuelRate } from '../../../domain/fuel-rate';
import { isSameFuelRate } from '../../../domain/tools/fuel-cost';
import { saveFuelRate } from '../../../services/fuel-rate';

type SaveRateButtonProps = { rate: FuelRate | null; savedRate: FuelRate | null };

export function SaveRateButton({ rate, savedRate }: SaveRateButtonProps): ReactNode {
  const { playHaptic } = useServices();
  const { formatMoney } = useFormatter();
  const runSave = useReportedMutation(saveFuelRate);

  async function saveRate(): Promise<void> {
    if (rate && (await runSave(rate))) playHaptic('success');
  }

  if (rate && savedRate && isSameFuelRate(rate, savedRate)) {
    return (
      <Notice
        tone="success"
        message="This is your forge’s rate. Live forging and estimates use it."
      />
    );
  }
  const message = savedRate
    ? `Your saved rate is ${formatMoney(calculateFuelCostCents(savedRate, 60))} an hour, on ${FUEL_LABELS[savedRate.fuel].toLowerCase()}.`
    : 'The opening figures are examples. Save your own, and live forging and estimates will price your fuel.';
  return (
    <>
      <Button label="Save as my forge’s rate" isDisabled={rate === null} onPress={saveRate} />
      <Notice tone="textSecondary" message={message} />
    </>
  );
}
