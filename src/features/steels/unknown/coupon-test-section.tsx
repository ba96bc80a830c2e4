import { type ReactNode, useState } from 'react';
import { Notice } from '../../../components/banner';
import { Card } from '../../../components/card';
import { ChoiceInput } from '../../../components/form/choice-field';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { useFormatter } from '../../../context/use-formatter';
import type { CouponTest } from '../../../domain/steels/coupon-test';

type CouponTestSectionProps<Outcome extends string> = {
  stepNumber: number;
  test: CouponTest<Outcome>;
  renderDrawing: (outcome: Outcome | null) => ReactNode;
};

export function CouponTestSection<Outcome extends string>({
  stepNumber,
  test,
  renderDrawing,
}: CouponTestSectionProps<Outcome>): ReactNode {
  const { formatContentText } = useFormatter();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  return (
    <Section title={`${stepNumber}. ${test.title}`}>
      <Card>
        <Text>{formatContentText(test.instructions)}</Text>
        {renderDrawing(outcome)}
        <ChoiceInput
          label={test.question}
          options={test.outcomeLabels}
          value={outcome}
          onChange={setOutcome}
        />
        {outcome !== null && <Notice tone="info" message={test.meanings[outcome]} />}
      </Card>
    </Section>
  );
}
