import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';

type StepperProps = {
  /** The plural of what is counted, for the button labels: "Fewer cycles", "More cycles". */
  noun: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

export function Stepper({ noun, value, min, max, onChange }: StepperProps): ReactNode {
  return (
    <Row gap="sm">
      <IconButton
        icon={Minus}
        label={`Fewer ${noun}`}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="figure" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={`More ${noun}`}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 28 } });
