import { router } from 'expo-router';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { IconTile } from '../../../components/icon';
import { ListRow } from '../../../components/list-row';
import {
  formatContactLine,
  type WorkshopDetails,
} from '../../../domain/commissions/workshop-details';
import { MarkImage } from './mark-image';

/** Shows whom a document is from, and opens the workshop details. */
export function WorkshopRow({ workshop }: { workshop: WorkshopDetails }): ReactNode {
  const { name, markJpegBase64 } = workshop;
  return (
    <ListRow
      leading={
        markJpegBase64 === null ? (
          <IconTile icon={Stamp} />
        ) : (
          <MarkImage jpegBase64={markJpegBase64} size={40} />
        )
      }
      title={name || 'Add your workshop'}
      subtitle={name ? formatContactLine(workshop) : 'Your name and mark head the page'}
      onPress={() => router.navigate('/settings/workshop/edit')}
    />
  );
}
