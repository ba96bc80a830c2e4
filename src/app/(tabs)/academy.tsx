import type { ReactNode } from 'react';
import { AcademyScreen } from '../../features/academy/overview/academy-screen';
import { DailyTipCard } from '../../features/daily-tip/daily-tip-card';

export default function AcademyRoute(): ReactNode {
  return <AcademyScreen tipCard={<DailyTipCard />} />;
}
