import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Card, ListCard } from '../../../components/card';
import { DateField } from '../../../components/form/date-field';
import { FormScreen } from '../../../components/form/form-screen';
import { TextField } from '../../../components/form/text-field';
import { RecordLoader } from '../../../components/query-view';
import { useServiceMutation } from '../../../context/service-queries';
import { useToday } from '../../../context/today-context';
import type { Commission } from '../../../domain/commissions/commission';
import { createQuoteInput, quoteInputSchema } from '../../../domain/commissions/quote';
import { saveQuote } from '../../../services/database/quotes';
import { useCommission } from '../commission-queries';

export function QuoteFormScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <RecordLoader query={useCommission(projectId)} noun="piece">
      {(commission) => <QuoteForm commission={commission} />}
    </RecordLoader>
  );
}

function QuoteForm({ commission }: { commission: Commission }): ReactNode {
  const { project, quote, workshop } = commission;
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(quoteInputSchema),
    defaultValues: quote ?? createQuoteInput(today, workshop.standardTerms),
  });
  const { control } = form;
  const storeQuote = useServiceMutation(saveQuote);
  return (
    <FormScreen
      title={quote ? 'Edit quote' : 'New quote'}
      form={form}
      saveLabel="Save quote"
      onSave={(input) => storeQuote(project.id, input)}
      onSaved={() => router.dismissTo(`/projects/${project.id}/quote`)}
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label="Title"
          hint="Heads the page: Quote, Estimate, Order confirmation…"
        />
      </Card>
      <ListCard>
        <DateField control={control} name="date" label="Date" />
        <DateField control={control} name="expiryDate" label="Valid until" isOptional />
      </ListCard>
      <Card>
        <TextField
          control={control}
          name="terms"
          label="Terms"
          placeholder="Deposit, lead time, delivery…"
          hint="For this quote only. Your standard terms are in Settings."
          multiline
        />
      </Card>
    </FormScreen>
  );
}
