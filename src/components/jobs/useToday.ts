import { useStoreValue } from '@/hooks/useStores';

/** The local calendar date, `YYYY-MM-DD`. It changes at midnight. */
export function useToday(): string {
  return useStoreValue('jobTrackerStore', (state) => state.today);
}
