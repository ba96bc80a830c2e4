import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery, useServiceQuery } from '../../context/service-queries';
import type { SteelChoice } from '../../domain/steels/steel-choice';
import type { OwnSteel, SteelResult } from '../../domain/steels/steel-results';
import {
  getSteelResultSummary,
  listOwnSteels,
  listReachedHardnesses,
  listSteelResults,
  type SteelResultFilter,
  type SteelResultSummary,
} from '../../services/database/steel-results';

export function useOwnSteels(): UseQueryResult<OwnSteel[]> {
  return useServiceQuery(['ownSteels'], listOwnSteels);
}

export function useSteelResultSummary(steel: SteelChoice): UseQueryResult<SteelResultSummary> {
  return useServiceQuery(['steelResultSummary', steel], (services) =>
    getSteelResultSummary(services, steel),
  );
}

export function useReachedHardnesses(steel: SteelChoice): UseQueryResult<number[]> {
  return useServiceQuery(['reachedHardnesses', steel], (services) =>
    listReachedHardnesses(services, steel),
  );
}

export function useSteelResults(filter: SteelResultFilter): UseInfiniteQueryResult<SteelResult[]> {
  return usePagedQuery(['steelResults', filter], (services, offset) =>
    listSteelResults(services, filter, offset),
  );
}
