import Award from 'lucide-react-native/icons/award';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { ListCard } from '../../components/card';
import { EmptyState, IconMedallion } from '../../components/empty-state';
import { Column } from '../../components/layout';
import { NoteCard } from '../../components/note-card';
import { QueryView } from '../../components/query-view';
import { ScrollPane } from '../../components/scroll-pane';
import type { Commission } from '../../domain/commissions/commission';
import { calculateBalance } from '../../domain/commissions/totals';
import { hasClientDetails, type Project } from '../../domain/projects/project';
import { ClientRow } from './client-row';
import { useCommission } from './commission-queries';
import { DocumentsCard } from './documents/documents-card';
import { EarningsSection } from './estimate/earnings-section';
import { EstimateSection } from './estimate/estimate-section';
import { openBuildCard, openClientForm } from './navigation';
import { BalanceCard } from './payments/balance-card';
import { PaymentsSection } from './payments/payments-section';

export function ClientTab({ project }: { project: Project }): ReactNode {
  return (
    <QueryView query={useCommission(project.id)}>
      {(commission) => commission && <CommissionPane commission={commission} />}
    </QueryView>
  );
}

function CommissionPane({ commission }: { commission: Commission }): ReactNode {
  const { project, tax, payments } = commission;
  const hasEstimate = project.estimateLines.length > 0;

  if (!hasClientDetails(project) && payments.length === 0) {
    return <NoClient projectId={project.id} />;
  }
  return (
    <ScrollPane>
      {hasEstimate && (
        <BalanceCard balance={calculateBalance(project.estimateLines, tax, payments)} />
      )}
      <ListCard>
        <ClientRow project={project} />
      </ListCard>
      <DocumentsCard commission={commission} />
      <NoteCard title="Brief" text={project.clientBrief} />
      <EstimateSection commission={commission} />
      <PaymentsSection projectId={project.id} payments={payments} />
      {hasEstimate && <EarningsSection commission={commission} />}
    </ScrollPane>
  );
}

function NoClient({ projectId }: { projectId: string }): ReactNode {
  return (
    <EmptyState
      drawing={<IconMedallion icon={Handshake} />}
      title="No client yet"
      message="Making this for someone? Keep the brief, quote and payments with the piece."
      action={
        <Column gap="sm">
          <Button
            icon={Plus}
            label="Add client and estimate"
            onPress={() => openClientForm(projectId)}
          />
          <Button
            icon={Award}
            label="Build card"
            variant="secondary"
            onPress={() => openBuildCard(projectId)}
          />
        </Column>
      }
    />
  );
}
