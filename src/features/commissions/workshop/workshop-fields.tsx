import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Notice } from '../../../components/banner';
import { Card } from '../../../components/card';
import { FieldRow } from '../../../components/form/field-frame';
import { NumberField } from '../../../components/form/number-field';
import { TextField } from '../../../components/form/text-field';
import { Section } from '../../../components/section';
import { TAX_RATE_RULE } from '../../../domain/commissions/tax';
import {
  HOURLY_RATE_RULE,
  STEEL_PRICE_RULE,
  type WorkshopDetails,
} from '../../../domain/commissions/workshop-details';
import { MarkFields } from './mark-fields';

export function WorkshopFields(): ReactNode {
  const { control } = useFormContext<WorkshopDetails>();
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          label="Workshop name"
          placeholder="Your forge, or your own name"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="address"
          label="Address"
          autoCapitalize="words"
          multiline
        />
        <TextField
          control={control}
          name="contact"
          label="Contact"
          placeholder="Phone, email, website, tax number…"
          autoCapitalize="none"
          autoCorrect={false}
          multiline
        />
      </Card>
      <Section title="Maker’s mark">
        <MarkFields />
      </Section>
      <Section title="Rates">
        <Card>
          <FieldRow>
            <NumberField
              control={control}
              name="hourlyRateCents"
              label="Hourly rate"
              rule={HOURLY_RATE_RULE}
            />
            <NumberField
              control={control}
              name="steelPriceCentsPerGram"
              label="Usual steel price"
              rule={STEEL_PRICE_RULE}
            />
          </FieldRow>
          <FieldRow>
            <TextField control={control} name="taxName" label="Tax name" placeholder="VAT, GST…" />
            <NumberField
              control={control}
              name="taxRatePercent"
              label="Tax rate"
              placeholder="None"
              rule={TAX_RATE_RULE}
            />
          </FieldRow>
          <Notice
            tone="textSecondary"
            message="Estimates that you have already saved keep their own rates."
          />
        </Card>
      </Section>
      <Section title="Quotes">
        <Card>
          <TextField
            control={control}
            name="standardTerms"
            label="Standard terms"
            placeholder="Deposit, lead time, delivery…"
            hint="Each new quote starts with these."
            multiline
          />
        </Card>
      </Section>
    </>
  );
}
