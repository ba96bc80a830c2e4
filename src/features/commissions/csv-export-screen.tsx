import { router } from 'expo-router';
import Anvil from 'lucide-react-native/icons/anvil';
import Flame from 'lucide-react-native/icons/flame';
import Hammer from 'lucide-react-native/icons/hammer';
import Plus from 'lucide-react-native/icons/plus';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { Badge } from '../../components/badge';
import { Notice } from '../../components/banner';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { EmptyState, IconMedallion } from '../../components/empty-state';
import { type IconComponent, IconTile } from '../../components/icon';
import { Row } from '../../components/layout';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { ScrollPane } from '../../components/scroll-pane';
import { Text } from '../../components/text';
import { useServiceQuery } from '../../context/service-queries';
import { useFormatter } from '../../context/use-formatter';
import { formatCount } from '../../domain/text';
import { CSV_TABLE_LABELS, shareCsv } from '../../services/csv-export';
import { countCsvRows, type CsvTable } from '../../services/database/csv-rows';
import { ShareButton } from './share-button';

type TableDisplay = { table: CsvTable; icon: IconComponent; description: string };

const TABLE_DISPLAYS: TableDisplay[] = [
  { table: 'projects', icon: Anvil, description: 'Steel, size, time, client, total and balance.' },
  { table: 'sessions', icon: Hammer, description: 'Date, heats, time, measurements and notes.' },
  {
    table: 'heatTreatments',
    icon: Flame,
    description: 'Temperatures, quench and measured hardness.',
  },
];

export function CsvExportScreen(): ReactNode {
  const rowCountsQuery = useServiceQuery(['csvRowCounts'], countCsvRows);
  return (
    <Screen title="Export to a spreadsheet" isScrollable={false}>
      <QueryView query={rowCountsQuery}>
        {(rowCounts) =>
          rowCounts.projects === 0 ? <NoRecords /> : <TableList rowCounts={rowCounts} />
        }
      </QueryView>
    </Screen>
  );
}

function TableList({ rowCounts }: { rowCounts: Record<CsvTable, number> }): ReactNode {
  const { lengthUnit, temperatureUnit } = useFormatter();
  return (
    <ScrollPane>
      {TABLE_DISPLAYS.map((display) => (
        <TableCard key={display.table} {...display} rowCount={rowCounts[display.table]} />
      ))}
      <Notice
        tone="textSecondary"
        message={`Each is a CSV file in ${lengthUnit} and ${temperatureUnit}. It is not a backup: Pritchel cannot read it back in.`}
      />
    </ScrollPane>
  );
}

function TableCard({
  table,
  icon,
  description,
  rowCount,
}: TableDisplay & { rowCount: number }): ReactNode {
  const { options } = useFormatter();
  const title = CSV_TABLE_LABELS[table];
  return (
    <Card>
      <Row>
        <IconTile icon={icon} />
        <Text role="heading" variant="section" isFlexible>
          {title}
        </Text>
        <Badge label={formatCount(rowCount, 'row')} />
      </Row>
      <Text variant="small" color="textSecondary">
        {description}
      </Text>
      {rowCount > 0 && (
        <ShareButton
          label={`Share ${title.toLowerCase()}`}
          variant="secondary"
          shareFile={(services) => shareCsv(services, table, options)}
        />
      )}
    </Card>
  );
}

function NoRecords(): ReactNode {
  return (
    <EmptyState
      drawing={<IconMedallion icon={Table} />}
      title="Nothing to export yet"
      message="Your pieces, sessions and heat treatments can each go to a spreadsheet from here."
      action={
        <Button
          icon={Plus}
          label="Create a piece"
          onPress={() => router.navigate('/projects/new')}
        />
      }
    />
  );
}
