import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Notice } from '../../components/banner';
import { Card, ListCard } from '../../components/card';
import { Row } from '../../components/layout';
import { ActionRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { Stat } from '../../components/stat';
import { useServiceQuery } from '../../context/service-queries';
import { useFormatter } from '../../context/use-formatter';
import { getByteCountParts } from '../../domain/units/format-byte-count';
import { getStorageUsage } from '../../services/storage-usage';

export function StorageSection(): ReactNode {
  const { data: usage, isError } = useServiceQuery(['storageUsage'], getStorageUsage);
  return (
    <Section title="Storage">
      <Card>
        <Row shouldWrap>
          <SizeStat label="Records" byteCount={usage?.recordBytes} />
          <SizeStat label="Photos" byteCount={usage?.photoBytes} />
          <SizeStat label="Free on phone" byteCount={usage?.freeBytes} />
        </Row>
        {isError && <Notice tone="warning" message="The storage in use could not be measured." />}
      </Card>
      <ListCard>
        <ActionRow
          label="Erase all"
          icon={Trash}
          color="danger"
          onPress={() => router.navigate('/settings/erase')}
        />
      </ListCard>
    </Section>
  );
}

function SizeStat({ label, byteCount }: { label: string; byteCount?: number }): ReactNode {
  const { options } = useFormatter();
  const parts = byteCount === undefined ? { value: '–' } : getByteCountParts(byteCount, options);
  return <Stat label={label} {...parts} />;
}
