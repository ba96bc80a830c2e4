import type { ReactNode } from 'react';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { ScrollPane } from '../../../components/scroll-pane';
import { useServiceQuery } from '../../../context/service-queries';
import { getShopSummary } from '../../../services/shop-summary';
import { AttentionSection } from './attention-section';
import { ShopSections } from './shop-sections';

export function ShopScreen(): ReactNode {
  const summaryQuery = useServiceQuery(['shopSummary'], getShopSummary);
  return (
    <Screen variant="tab" title="Shop" isScrollable={false}>
      <QueryView query={summaryQuery}>
        {(summary) => (
          <ScrollPane>
            <AttentionSection summary={summary} />
            <ShopSections summary={summary} />
          </ScrollPane>
        )}
      </QueryView>
    </Screen>
  );
}
