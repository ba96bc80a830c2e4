import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { ListCard } from '../../components/card';
import { EmptyState, IconMedallion } from '../../components/empty-state';
import { IconTile } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { NoteCard } from '../../components/note-card';
import { ScrollPane } from '../../components/scroll-pane';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useFormatter } from '../../context/use-formatter';
import { calculateEstimateCents, type EstimateLine } from '../../domain/estimate';
import { hasClientDetails, type Project } from '../../domain/projects/project';

export function ClientTab({ project }: { project: Project }): ReactNode {
  const openClientForm = (): void => router.navigate(`/projects/${project.id}/client/edit`);

  if (!hasClientDetails(project)) {
    return (
      <EmptyState
        drawing={<IconMedallion icon={Handshake} />}
        title="No client yet"
        message="Making this for someone? Keep their brief and your estimate with the piece."
        action={<Button icon={Plus} label="Add client and estimate" onPress={openClientForm} />}
      />
    );
  }
  return (
    <ScrollPane>
      <ListCard>
        <ListRow
          leading={<IconTile icon={User} />}
          title={project.clientName || 'No client named'}
          subtitle={project.clientContact}
        />
      </ListCard>
      <NoteCard title="Brief" text={project.clientBrief} />
      {project.estimateLines.length > 0 && <EstimateSection lines={project.estimateLines} />}
      <Button
        icon={Pencil}
        label="Edit client and estimate"
        variant="secondary"
        onPress={openClientForm}
      />
    </ScrollPane>
  );
}

function EstimateSection({ lines }: { lines: EstimateLine[] }): ReactNode {
  const { formatMoney, formatNumber } = useFormatter();
  return (
    <Section title="Estimate">
      <ListCard>
        {lines.map((line, index) => (
          <ListRow
            key={index}
            title={line.label}
            subtitle={`${formatNumber(line.quantity, 4)} × ${formatMoney(line.unitCostCents)}`}
            trailing={<Text>{formatMoney(calculateEstimateCents([line]))}</Text>}
          />
        ))}
        <ListRow
          title="Total"
          trailing={<Text variant="figure">{formatMoney(calculateEstimateCents(lines))}</Text>}
        />
      </ListCard>
    </Section>
  );
}
