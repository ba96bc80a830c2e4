import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useReportedMutation } from '../../../components/dialogs/use-reported-mutation';
import { ActionRow } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { useFormatter } from '../../../context/use-formatter';
import type { Commission } from '../../../domain/commissions/commission';
import { formatTax } from '../../../domain/commissions/tax';
import { getWorkshopTax } from '../../../domain/commissions/workshop-details';
import { setEstimateTax } from '../../../services/database/client-details';
import { openClientForm } from '../navigation';
import { EstimateCard } from './estimate-card';

export function EstimateSection({ commission }: { commission: Commission }): ReactNode {
  const { project, tax, workshop } = commission;
  const { options } = useFormatter();
  const saveTax = useReportedMutation(setEstimateTax);
  const workshopTax = getWorkshopTax(workshop);
  const hasLines = project.estimateLines.length > 0;
  return (
    <Section title="Estimate">
      <EstimateCard lines={project.estimateLines} tax={tax}>
        {hasLines && !tax && workshopTax && (
          <ActionRow
            icon={Percent}
            label={`Add ${formatTax(workshopTax, options)}`}
            onPress={() => saveTax(project.id, workshopTax)}
          />
        )}
        <ActionRow
          icon={hasLines ? Pencil : Plus}
          label={hasLines ? 'Edit estimate' : 'Add estimate'}
          onPress={() => openClientForm(project.id)}
        />
      </EstimateCard>
    </Section>
  );
}
