import type { UseQueryResult } from '@tanstack/react-query';
import { useServiceQuery } from '../../context/service-queries';
import type { BestScores } from '../../domain/academy/progress';
import { getBestScores } from '../../services/database/lesson-progress';

export function useBestScores(): UseQueryResult<BestScores> {
  return useServiceQuery(['bestScores'], getBestScores);
}
