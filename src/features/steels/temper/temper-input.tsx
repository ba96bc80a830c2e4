import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NumberInput } from '../../../components/form/number-input';
import { IconButton } from '../../../components/icon-button';
import { Column, Row } from '../../../components/layout';
import { SPACING } from '../../../components/theme';
import { useSettings } from '../../../context/settings-context';
import { isValidNumber } from '../../../domain/units/number-rule';
import { TEMPER_MODES, type TemperMode } from './temper-modes';

const STEP_BUTTONS = [
  { label: 'Lower', icon: Minus, direction: -1 },
  { label: 'Higher', icon: Plus, direction: 1 },
];

/** The height of a field's label with its gap. */
const LABEL_OFFSET = 20;

type TemperInputProps = {
  mode: TemperMode;
  value: number | null;
  onChange: (value: number | null) => void;
};

export function TemperInput({ mode, value, onChange }: TemperInputProps): ReactNode {
  const { unitSystem } = useSettings();
  const { fieldLabel, rule, stepValue } = TEMPER_MODES[mode];
  return (
    <Row gap="sm" align="flex-start" style={styles.row}>
      <Column isFlexible>
        <NumberInput
          label={fieldLabel}
          rule={rule}
          value={value}
          onChange={onChange}
          error={value === null ? 'Enter a number.' : undefined}
        />
      </Column>
      <Row gap="sm" style={styles.buttons}>
        {STEP_BUTTONS.map(({ label, icon, direction }) => {
          const nextValue = value === null ? null : stepValue(value, direction, unitSystem);
          return (
            <IconButton
              key={label}
              icon={icon}
              label={label}
              isDisabled={!isValidNumber(nextValue, rule)}
              onPress={() => onChange(nextValue)}
            />
          );
        })}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  buttons: { paddingTop: LABEL_OFFSET },
});
