import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card, ListCard } from '../../../components/card';
import { ChoiceField } from '../../../components/form/choice-field';
import { FieldRow } from '../../../components/form/field-frame';
import { FoldedSection } from '../../../components/form/folded-section';
import { NumberField } from '../../../components/form/number-field';
import { SteelField } from '../../../components/form/steel-field';
import { StockFields } from '../../../components/form/stock-fields';
import { TextField } from '../../../components/form/text-field';
import {
  COST_RULE,
  getItemName,
  ITEM_CATEGORY_LABELS,
  ITEM_CONDITION_LABELS,
  ITEM_QUANTITY_RULE,
  type ItemInput,
} from '../../../domain/shop/inventory-item';
import { SupplierField } from '../suppliers/supplier-field';

export function ItemFields({ initialValues }: { initialValues: ItemInput }): ReactNode {
  const { control } = useFormContext<ItemInput>();
  const category = useWatch({ control, name: 'category' });
  return (
    <>
      <Card>
        <ChoiceField
          control={control}
          name="category"
          label="Category"
          options={ITEM_CATEGORY_LABELS}
        />
      </Card>
      {category === 'bar_stock' ? <BarFields /> : <ToolFields />}
      <Card>
        <FieldRow>
          <NumberField
            control={control}
            name="quantity"
            label="Quantity"
            rule={ITEM_QUANTITY_RULE}
          />
          <NumberField
            control={control}
            name="unitPriceCents"
            label="Price each"
            placeholder="Optional"
            rule={COST_RULE}
          />
        </FieldRow>
        <ChoiceField
          control={control}
          name="condition"
          label="Condition"
          options={ITEM_CONDITION_LABELS}
        />
      </Card>
      <ListCard>
        <SupplierField control={control} name="supplierId" />
      </ListCard>
      <FoldedSection label="Note" isInitiallyOpen={initialValues.note !== ''}>
        <Card>
          <TextField control={control} name="note" label="Note" multiline />
        </Card>
      </FoldedSection>
    </>
  );
}

function BarFields(): ReactNode {
  const { control } = useFormContext<ItemInput>();
  const [steel, stockShape] = useWatch({ control, name: ['steel', 'stockShape'] });
  return (
    <>
      <ListCard>
        <SteelField control={control} name="steel" />
      </ListCard>
      <Card>
        <StockFields />
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder={getItemName({ name: '', steel, stockShape })}
        />
        <TextField
          control={control}
          name="millHeatNumber"
          label="Mill heat number"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
    </>
  );
}

function ToolFields(): ReactNode {
  const { control } = useFormContext<ItemInput>();
  return (
    <Card>
      <TextField control={control} name="name" label="Name" placeholder="What do you call it?" />
      <TextField control={control} name="size" label="Size or weight" placeholder="Optional" />
    </Card>
  );
}
