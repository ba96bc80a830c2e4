import type { UseQueryResult } from '@tanstack/react-query';
import { useServiceQuery } from '../../context/service-queries';
import type { TipState } from '../../domain/daily-tip/tip-state';
import { findTipState } from '../../services/tip-state';

export function useTipState(): UseQueryResult<TipState | null> {
  return useServiceQuery(['tipState'], findTipState);
}
