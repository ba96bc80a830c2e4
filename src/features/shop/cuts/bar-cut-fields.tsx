import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Card } from '../../../components/card';
import { Chip } from '../../../components/chip';
import { ChoiceField } from '../../../components/form/choice-field';
import { FieldFrame } from '../../../components/form/field-frame';
import { NumberInput } from '../../../components/form/number-input';
import { TextField } from '../../../components/form/text-field';
import { Row } from '../../../components/layout';
import { Section } from '../../../components/section';
import { LENGTH_RULE } from '../../../domain/dimensions';
import { PROJECT_TYPE_LABELS } from '../../../domain/projects/project';
import { type BarCutDraft, CUT_TOO_LONG_MESSAGE, planBarCut } from '../../../domain/shop/bar-cut';
import type { InventoryItem } from '../../../domain/shop/inventory-item';
import { isValidNumber } from '../../../domain/units/number-rule';
import { BarCutPreview } from './bar-cut-preview';

export function BarCutFields({ bar }: { bar: InventoryItem }): ReactNode {
  const { control } = useFormContext<BarCutDraft>();
  return (
    <>
      <CutLengthCard bar={bar} />
      <Section title="The new piece">
        <Card>
          <TextField
            control={control}
            name="name"
            label="Name"
            placeholder="What are you making?"
          />
          <ChoiceField control={control} name="type" label="Type" options={PROJECT_TYPE_LABELS} />
          {bar.unitPriceCents !== null && <EstimateLineField />}
        </Card>
      </Section>
    </>
  );
}

function CutLengthCard({ bar }: { bar: InventoryItem }): ReactNode {
  const {
    field: { ref, value: lengthMm, onChange },
    fieldState,
  } = useController<BarCutDraft, 'lengthMm'>({ name: 'lengthMm' });
  const hasLength = isValidNumber(lengthMm, LENGTH_RULE);
  const cut = hasLength ? planBarCut(bar, lengthMm) : null;
  const isTooLong = hasLength && cut === null;
  const isWholeBar = cut?.remainder === null;
  return (
    <Card>
      <BarCutPreview bar={bar} cut={cut} />
      <NumberInput
        ref={ref}
        label="Length to cut"
        rule={LENGTH_RULE}
        value={lengthMm}
        onChange={onChange}
        error={isTooLong ? CUT_TOO_LONG_MESSAGE : fieldState.error?.message}
      />
      <Row>
        <Chip
          role="checkbox"
          label="Use the whole bar"
          isSelected={isWholeBar}
          onPress={() => onChange(isWholeBar ? null : bar.stock.lengthMm)}
        />
      </Row>
    </Card>
  );
}

function EstimateLineField(): ReactNode {
  const { field } = useController<BarCutDraft, 'shouldAddEstimateLine'>({
    name: 'shouldAddEstimateLine',
  });
  return (
    <FieldFrame label="Estimate">
      <Row>
        <Chip
          role="checkbox"
          label="Add the steel cost"
          isSelected={field.value}
          onPress={() => field.onChange(!field.value)}
        />
      </Row>
    </FieldFrame>
  );
}
