import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { ListCard } from '../../../components/card';
import { useDialogs } from '../../../components/dialogs/dialog-context';
import { Icon } from '../../../components/icon';
import { ListRow } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { useServices } from '../../../context/services-context';
import { isHardenable, type Steel } from '../../../domain/steels/steel';
import {
  formatEstimatedFigures,
  listSteelSources,
  SOURCE_TIER_LABELS,
  type SteelSource,
} from '../../../domain/steels/steel-sources';

export function SourcesSection({ steel }: { steel: Steel }): ReactNode {
  const estimates = formatEstimatedFigures(steel);
  return (
    <Section title="Sources">
      <ListCard>
        {listSteelSources(steel).map((source) => (
          <SourceRow key={source.title} source={source} />
        ))}
      </ListCard>
      {estimates !== '' && (
        <Notice
          tone="warning"
          message={`Estimated, with no source for this grade: ${estimates}.`}
        />
      )}
      {isHardenable(steel) && (
        <Notice
          tone="textSecondary"
          message="Normalizing and tempering times, the oil’s speed and the need for a kiln are rules of thumb. Your supplier’s datasheet outranks this page."
        />
      )}
    </Section>
  );
}

function SourceRow({ source: { title, tier, url } }: { source: SteelSource }): ReactNode {
  const { openUrl } = useServices();
  const { showMessage } = useDialogs();
  if (url === null) return <ListRow title={title} subtitle={SOURCE_TIER_LABELS[tier]} />;
  return (
    <ListRow
      title={title}
      subtitle={SOURCE_TIER_LABELS[tier]}
      trailing={<Icon icon={ExternalLink} color="textSecondary" size={18} />}
      onPress={() =>
        openUrl(url).catch(() => showMessage('Could not open a browser', `The source is at ${url}`))
      }
    />
  );
}
