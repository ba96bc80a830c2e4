import type { ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { Card, CardHeader, Divider } from '../../../components/card';
import { ChoiceInput } from '../../../components/form/choice-field';
import { NumberInput } from '../../../components/form/number-input';
import { useFormatter } from '../../../context/use-formatter';
import { LOSS_RULE, SIZE_OR_ZERO_RULE } from '../../../domain/tools/input-rules';
import { calculateStartingStock, FORGED_FORM_LABELS } from '../../../domain/tools/starting-stock';
import { BarInputs } from '../calculator/bar-inputs';
import { CalculatorScreen } from '../calculator/calculator-screen';
import { createCalculatorHook } from '../calculator/calculator-state';
import { getCutLengthAnswer } from '../calculator/cut-length-answer';
import { convertInches, createFlatBar, createFlatInchBar } from '../calculator/default-inputs';
import { ResultCard } from '../calculator/result-card';
import { FORGING_DRAWING_HEIGHT, ForgingDrawing } from './forging-drawing';

const COMMON_DEFAULTS = { form: 'bar', tipThicknessMm: 0, allowancePercent: 5 } as const;

const useStartingStock = createCalculatorHook(calculateStartingStock, {
  metric: {
    ...COMMON_DEFAULTS,
    finishedBar: createFlatBar(200, 25, 6),
    stockSection: { shape: 'round', widthMm: 20, thicknessMm: 10 },
  },
  imperial: {
    ...COMMON_DEFAULTS,
    finishedBar: createFlatInchBar(8, 1, 1 / 4),
    stockSection: {
      shape: 'round',
      widthMm: convertInches(3 / 4),
      thicknessMm: convertInches(3 / 8),
    },
  },
});

export function StartingStockScreen(): ReactNode {
  const { options } = useFormatter();
  const { input, result } = useStartingStock();
  const answer = getCutLengthAnswer(result?.cutLengthMm, options);
  return (
    <CalculatorScreen title="Starting stock" answer={answer}>
      <ResultCard
        answer={answer}
        drawing={result && <ForgingDrawing input={input} result={result} />}
        drawingHeight={FORGING_DRAWING_HEIGHT}
      />
      <FinishedPieceCard />
      <StockCard />
      <Notice
        tone="textSecondary"
        message="Scale takes about 2–5 % for each hour in the fire. Allow more for grinding, and add any length that you hold in the tongs."
      />
    </CalculatorScreen>
  );
}

function FinishedPieceCard(): ReactNode {
  const { input, updateInput, bindNumber } = useStartingStock();
  const isTapered = input.form !== 'bar';
  return (
    <Card>
      <CardHeader title="You want" detail={isTapered ? 'Sized at the thick end' : undefined} />
      <ChoiceInput
        label="Finished form"
        isLabelHidden
        options={FORGED_FORM_LABELS}
        value={input.form}
        onChange={(form) => updateInput({ form })}
      />
      <Divider />
      <BarInputs
        labelPrefix="Finished"
        value={input.finishedBar}
        onChange={(finishedBar) => updateInput({ finishedBar })}
      />
      {isTapered && (
        <NumberInput
          label="Thickness at the tip"
          rule={SIZE_OR_ZERO_RULE}
          {...bindNumber('tipThicknessMm')}
        />
      )}
    </Card>
  );
}

function StockCard(): ReactNode {
  const { input, result, updateInput, bindNumber } = useStartingStock();
  return (
    <Card>
      <CardHeader title="You have" />
      <BarInputs
        labelPrefix="Stock"
        value={input.stockSection}
        onChange={(stockSection) => updateInput({ stockSection })}
      />
      {result?.isUpsettingNeeded && (
        <Notice
          tone="warning"
          message="This stock is lighter than the finished section, so you would have to upset it."
        />
      )}
      <NumberInput label="Add for loss" rule={LOSS_RULE} {...bindNumber('allowancePercent')} />
    </Card>
  );
}
