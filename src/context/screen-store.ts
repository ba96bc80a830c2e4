import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resetFunctions: (() => void)[] = [];

/** Creates in-memory screen state, such as a filter, that outlives its screen. */
export function createScreenStore<State>(initialState: State): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>(() => initialState);
  resetFunctions.push(() => useStore.setState(initialState, true));
  return useStore;
}

export function resetScreenStores(): void {
  resetFunctions.forEach((resetStore) => resetStore());
}
