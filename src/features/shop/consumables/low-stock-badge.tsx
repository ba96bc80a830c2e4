import type { ReactNode } from 'react';
import { Badge } from '../../../components/badge';

export function LowStockBadge(): ReactNode {
  return <Badge label="Low" color="danger" />;
}
