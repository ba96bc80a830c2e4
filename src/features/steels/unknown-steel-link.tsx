import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/card';
import { IconTile } from '../../components/icon';
import { ListRow } from '../../components/list-row';

export function UnknownSteelLink(): ReactNode {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={FlaskConical} />}
        title="Unknown steel"
        subtitle="Spark, quench and snap a coupon"
        onPress={() => router.navigate('/steels/unknown')}
      />
    </ListCard>
  );
}
