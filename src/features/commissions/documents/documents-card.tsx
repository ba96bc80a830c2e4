import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/card';
import { IconTile } from '../../../components/icon';
import { ListRow } from '../../../components/list-row';
import type { Commission } from '../../../domain/commissions/commission';
import { formatQuoteNumber } from '../../../domain/commissions/quote';
import { formatFullDate } from '../../../domain/local-date';
import { joinDetails } from '../../../domain/text';
import { openBuildCard, openClientForm, openQuoteForm } from '../navigation';

export function DocumentsCard({ commission }: { commission: Commission }): ReactNode {
  const { project, quote } = commission;

  function openQuote(): void {
    if (project.estimateLines.length === 0) openClientForm(project.id);
    else if (quote) router.navigate(`/projects/${project.id}/quote`);
    else openQuoteForm(project.id);
  }

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={FileText} />}
        title="Quote"
        subtitle={describeQuote(commission)}
        onPress={openQuote}
      />
      <ListRow
        leading={<IconTile icon={Award} />}
        title="Build card"
        subtitle="For the box, no prices"
        onPress={() => openBuildCard(project.id)}
      />
    </ListCard>
  );
}

function describeQuote({ project, quote }: Commission): string {
  if (project.estimateLines.length === 0) return 'Needs an estimate first';
  if (!quote) return 'Turn the estimate into a PDF';
  return joinDetails([formatQuoteNumber(quote.quoteNumber), formatFullDate(quote.date)]);
}
