import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Row } from '../../../components/layout';
import { Screen } from '../../../components/screen';
import { Text } from '../../../components/text';
import { type Figure, NO_VALUE } from './result-card';

type CalculatorScreenProps = { title: string; answer: Figure; children: ReactNode };

/** The keyboard scrolls the result out of sight, so `answer` is repeated above it. */
export function CalculatorScreen({ title, answer, children }: CalculatorScreenProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <Screen title={title} footer={isKeyboardVisible && <AnswerLine {...answer} />}>
      {children}
    </Screen>
  );
}

function AnswerLine({ label, value = NO_VALUE, unit = '' }: Figure): ReactNode {
  return (
    <Row accessible>
      <Text variant="small" color="textSecondary" isFlexible>
        {label}
      </Text>
      <Text variant="figure">{`${value} ${unit}`.trim()}</Text>
    </Row>
  );
}
