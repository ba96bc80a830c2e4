import { type Href, router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/card';
import { type IconComponent, IconTile } from '../../../components/icon';
import { ListRow } from '../../../components/list-row';
import type { HeatTreatment } from '../../../domain/heat-treatment/heat-treatment';
import { getOutcome } from '../../../domain/heat-treatment/measured-outcome';
import { hasSteel } from '../../../domain/heat-treatment/steel-match';
import { predictHeatTreatment } from '../../../domain/heat-treatment/verdict';
import { getSteelName, type SteelChoice } from '../../../domain/steels/steel-choice';

/** Leads from a soft or unknown result to the page that says what to do next. */
export function NextStepLinks({ heatTreatment }: { heatTreatment: HeatTreatment }): ReactNode {
  const { reason } = predictHeatTreatment(heatTreatment);
  const hasBitingFile = heatTreatment.readings.some(
    (reading) => reading.method === 'file' && reading.result === 'bites',
  );
  return (
    <>
      {(getOutcome(heatTreatment).isSoft || hasBitingFile) && (
        <LinkCard
          icon={Wrench}
          title="Find out why it is soft"
          subtitle="Likely causes and their fixes"
          href="/troubleshooting/file-bites"
        />
      )}
      {reason === 'unknown_steel' && (
        <LinkCard
          icon={FlaskConical}
          title="Run the coupon test"
          subtitle="Learn how an unknown steel hardens"
          href="/steels/unknown"
        />
      )}
    </>
  );
}

export function SteelLink({ steel }: { steel: SteelChoice }): ReactNode {
  if (!hasSteel(steel)) return null;
  const title = `More on ${getSteelName(steel)}`;
  return steel.id === null ? (
    <LinkCard
      icon={BookOpen}
      title={title}
      subtitle="All your results with it"
      href={{ pathname: '/steels/own', params: { name: steel.text } }}
    />
  ) : (
    <LinkCard
      icon={BookOpen}
      title={title}
      subtitle="Library figures and your results"
      href={`/steels/${steel.id}`}
    />
  );
}

type LinkCardProps = { icon: IconComponent; title: string; subtitle: string; href: Href };

function LinkCard({ icon, href, ...rowProps }: LinkCardProps): ReactNode {
  return (
    <ListCard>
      <ListRow
        {...rowProps}
        leading={<IconTile icon={icon} />}
        onPress={() => router.navigate(href)}
      />
    </ListCard>
  );
}
