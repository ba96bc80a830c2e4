import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { BAR_SHAPE_LABELS, BAR_WIDTH_LABELS } from '../../domain/bar-stock';
import { LENGTH_RULE } from '../../domain/dimensions';
import type { ProjectInput } from '../../domain/projects/project';
import { ChoiceField } from './choice-field';
import { FieldRow } from './field-frame';
import { NumberField } from './number-field';

/** Edits the `stockShape` and `stock` of the enclosing `FormScreen`. */
export function StockFields(): ReactNode {
  const { control } = useFormContext<Pick<ProjectInput, 'stock' | 'stockShape'>>();
  const shape = useWatch({ control, name: 'stockShape' });
  const widthLabel = BAR_WIDTH_LABELS[shape];
  return (
    <>
      <ChoiceField
        control={control}
        name="stockShape"
        label="Stock shape"
        isLabelHidden
        options={BAR_SHAPE_LABELS}
      />
      <FieldRow>
        <NumberField
          control={control}
          name="stock.lengthMm"
          label="Length"
          accessibleLabel="Stock length"
          rule={LENGTH_RULE}
        />
        <NumberField
          control={control}
          name="stock.widthMm"
          label={widthLabel}
          accessibleLabel={`Stock ${widthLabel.toLowerCase()}`}
          rule={LENGTH_RULE}
        />
        {shape === 'flat' && (
          <NumberField
            control={control}
            name="stock.thicknessMm"
            label="Thickness"
            accessibleLabel="Stock thickness"
            rule={LENGTH_RULE}
          />
        )}
      </FieldRow>
    </>
  );
}
