import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useReportedMutation } from '../../../components/dialogs/use-reported-mutation';
import { IconButton } from '../../../components/icon-button';
import { Row } from '../../../components/layout';
import { useServices } from '../../../context/services-context';
import { type Consumable, formatAmount } from '../../../domain/shop/consumable';
import { stepConsumableQuantity } from '../../../services/database/consumables';

/** Unlike `Stepper`, it writes a change and not a value: the rendered quantity lags behind fast taps. */
export function StepButtons({ consumable }: { consumable: Consumable }): ReactNode {
  const { playHaptic, locale } = useServices();
  const saveStep = useReportedMutation(stepConsumableQuantity);
  const stepText = formatAmount(consumable.stepSize, consumable.unit, locale.decimalSeparator);

  function stepQuantity(stepCount: number): void {
    playHaptic('tick');
    void saveStep(consumable.id, stepCount);
  }

  return (
    <Row gap="sm">
      <IconButton
        icon={Minus}
        label={`Use ${stepText} of ${consumable.name}`}
        isDisabled={consumable.quantity === 0}
        onPress={() => stepQuantity(-1)}
      />
      <IconButton
        icon={Plus}
        label={`Add ${stepText} of ${consumable.name}`}
        onPress={() => stepQuantity(1)}
      />
    </Row>
  );
}
