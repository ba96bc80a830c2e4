import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/button';
import { Chip, ChipScroller } from '../../../components/chip';
import { EmptyState, IconMedallion, NoResults } from '../../../components/empty-state';
import { IconButton } from '../../../components/icon-button';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { SearchField } from '../../../components/search-field';
import { STEEL_FAMILIES, STEEL_FAMILY_LABELS } from '../../../domain/steels/steel';
import type { OwnSteel } from '../../../domain/steels/steel-results';
import { useOwnSteels } from '../steel-queries';
import { UnknownSteelLink } from '../unknown-steel-link';
import { listAllItems, listFamilyItems, listOwnItems, listSearchItems } from './list-items';
import { SteelList } from './steel-list';

const GROUPS = ['all', 'own', ...STEEL_FAMILIES] as const;
type Group = (typeof GROUPS)[number];
const GROUP_LABELS: Record<Group, string> = {
  all: 'All',
  own: 'My steels',
  ...STEEL_FAMILY_LABELS,
};

export function SteelListScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const [selectedGroup, setSelectedGroup] = useState<Group>('all');
  // The library stays usable when this read fails; the "My steels" group reports the failure.
  const ownSteels = useOwnSteels().data ?? [];

  return (
    <Screen
      title="Steel library"
      isScrollable={false}
      actions={
        <IconButton
          icon={Columns2}
          label="Compare two steels"
          onPress={() => router.navigate('/steels/compare')}
        />
      }
    >
      <SearchField label="Search grades and other names" query={query} onChange={setQuery} />
      {query.trim() === '' ? (
        <>
          <ChipScroller>
            {GROUPS.map((group) => (
              <Chip
                key={group}
                label={GROUP_LABELS[group]}
                isSelected={group === selectedGroup}
                onPress={() => setSelectedGroup(group)}
              />
            ))}
          </ChipScroller>
          <GroupList key={selectedGroup} group={selectedGroup} ownSteels={ownSteels} />
        </>
      ) : (
        <SearchResults query={query} ownSteels={ownSteels} />
      )}
    </Screen>
  );
}

function GroupList({ group, ownSteels }: { group: Group; ownSteels: OwnSteel[] }): ReactNode {
  if (group === 'own') return <OwnSteelList />;
  if (group === 'all')
    return <SteelList items={listAllItems(ownSteels)} header={<UnknownSteelLink />} />;
  return <SteelList items={listFamilyItems(group)} />;
}

function OwnSteelList(): ReactNode {
  return (
    <QueryView query={useOwnSteels()}>
      {(ownSteels) =>
        ownSteels.length > 0 ? (
          <SteelList items={listOwnItems(ownSteels)} />
        ) : (
          <EmptyState
            drawing={<IconMedallion icon={FlaskConical} />}
            title="No steels of your own yet"
            message="Type any name as the steel of a heat treatment, such as “Leaf spring”, and its results gather here."
            action={<CouponTestButton />}
          />
        )
      }
    </QueryView>
  );
}

function SearchResults({ query, ownSteels }: { query: string; ownSteels: OwnSteel[] }): ReactNode {
  const items = listSearchItems(query, ownSteels);
  if (items.length > 0) return <SteelList key={query} items={items} />;
  return (
    <NoResults
      message="No grade goes by that name. For scrap, a coupon tells you more than a guess."
      action={<CouponTestButton />}
    />
  );
}

function CouponTestButton(): ReactNode {
  return (
    <Button label="Test an unknown steel" onPress={() => router.navigate('/steels/unknown')} />
  );
}
