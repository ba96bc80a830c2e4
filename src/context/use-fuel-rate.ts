import type { UseQueryResult } from '@tanstack/react-query';
import type { FuelRate } from '../domain/fuel-rate';
import { findFuelRate } from '../services/fuel-rate';
import { useServiceQuery } from './service-queries';

export function useFuelRate(): UseQueryResult<FuelRate | null> {
  return useServiceQuery(['fuelRate'], findFuelRate);
}
