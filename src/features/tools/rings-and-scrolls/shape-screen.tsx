import type { ReactNode } from 'react';
import { ChoiceInput } from '../../../components/form/choice-field';
import { createScreenStore } from '../../../context/screen-store';
import { useFormatter } from '../../../context/use-formatter';
import { getResultLengthParts } from '../../../domain/tools/format-sizes';
import { CalculatorScreen } from '../calculator/calculator-screen';
import { getCutLengthAnswer } from '../calculator/cut-length-answer';
import { ResultCard } from '../calculator/result-card';

const SHAPE_LABELS = { ring: 'Ring', scroll: 'Scroll' };

export const useShapeStore = createScreenStore<{ shape: keyof typeof SHAPE_LABELS }>({
  shape: 'ring',
});

/** Each length is undefined while the input gives no result. */
type ShapeScreenProps = {
  cutLengthMm: number | undefined;
  lengthsMmByLabel: Record<string, number | undefined>;
  drawing: ReactNode;
  children: ReactNode;
};

/** The result and the choice of shape, above the fields of a ring or a scroll. */
export function ShapeScreen({
  cutLengthMm,
  lengthsMmByLabel,
  drawing,
  children,
}: ShapeScreenProps): ReactNode {
  const { options } = useFormatter();
  const { shape } = useShapeStore();
  const answer = getCutLengthAnswer(cutLengthMm, options);
  const stats = Object.entries(lengthsMmByLabel).map(([label, lengthMm]) => ({
    label,
    ...(lengthMm !== undefined && getResultLengthParts(lengthMm, options)),
  }));
  return (
    <CalculatorScreen title="Rings and scrolls" answer={answer}>
      <ResultCard answer={answer} drawing={drawing} stats={stats} />
      <ChoiceInput
        label="Shape"
        isLabelHidden
        options={SHAPE_LABELS}
        value={shape}
        onChange={(nextShape) => useShapeStore.setState({ shape: nextShape })}
      />
      {children}
    </CalculatorScreen>
  );
}
