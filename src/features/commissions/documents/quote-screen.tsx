import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { ListCard } from '../../../components/card';
import { DeleteButton } from '../../../components/dialogs/delete-button';
import { IconButton } from '../../../components/icon-button';
import { Column } from '../../../components/layout';
import { NoteCard } from '../../../components/note-card';
import { RecordLoader } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Text } from '../../../components/text';
import { useServiceQuery } from '../../../context/service-queries';
import { useToday } from '../../../context/today-context';
import { useFormatter } from '../../../context/use-formatter';
import type { QuotedCommission } from '../../../domain/commissions/commission';
import { getQuoteFacts } from '../../../domain/commissions/quote';
import { findQuotedCommission } from '../../../services/commissions';
import { deleteQuote } from '../../../services/database/quotes';
import { shareQuote } from '../../../services/documents';
import { ClientRow } from '../client-row';
import { EstimateCard } from '../estimate/estimate-card';
import { openQuoteForm } from '../navigation';
import { ShareButton } from '../share-button';
import { WorkshopRow } from '../workshop/workshop-row';
import { FactsCard } from './facts-card';

export function QuoteScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const query = useServiceQuery(['quotedCommission', projectId], (services) =>
    findQuotedCommission(services, projectId),
  );
  return (
    <RecordLoader query={query} noun="quote">
      {(commission) => <QuotePreview commission={commission} />}
    </RecordLoader>
  );
}

function QuotePreview({ commission }: { commission: QuotedCommission }): ReactNode {
  const { project, quote, tax, payments, workshop } = commission;
  const { options } = useFormatter();
  const today = useToday();
  const hasLines = project.estimateLines.length > 0;
  const isExpired = quote.expiryDate !== null && quote.expiryDate < today;
  return (
    <Screen
      actions={<QuoteActions projectId={project.id} />}
      footer={
        hasLines && (
          <ShareButton
            label="Share PDF"
            shareFile={(services) => shareQuote(services, commission, options)}
          />
        )
      }
    >
      <Column gap="none">
        <Text role="heading" variant="title">
          {quote.title}
        </Text>
        <Text color="textSecondary">{project.name}</Text>
      </Column>
      {!hasLines && <Notice tone="warning" message="Add an estimate line before you share this." />}
      {isExpired && payments.length === 0 && (
        <Notice tone="warning" message="This quote has run out. Edit it to set new dates." />
      )}
      <ListCard>
        <WorkshopRow workshop={workshop} />
        <ClientRow project={project} />
      </ListCard>
      <FactsCard facts={getQuoteFacts(quote)} />
      <NoteCard title="Brief" text={project.clientBrief} />
      <EstimateCard lines={project.estimateLines} tax={tax} payments={payments} />
      <NoteCard title="Terms" text={quote.terms} />
    </Screen>
  );
}

function QuoteActions({ projectId }: { projectId: string }): ReactNode {
  return (
    <>
      <DeleteButton
        noun="quote"
        message="Its number, dates and terms go for good. The estimate and the payments stay."
        deleteRecord={(services) => deleteQuote(services, projectId)}
      />
      <IconButton icon={Pencil} label="Edit quote" onPress={() => openQuoteForm(projectId)} />
    </>
  );
}
