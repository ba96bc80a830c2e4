import type { ReactNode } from 'react';
import { AcademyScreen } from '../../features/academy/overview/academy-screen';

export default function AcademyRoute(): ReactNode {
  return <AcademyScreen tipCard={null} />;
}
