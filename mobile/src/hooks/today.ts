import type { Day } from '@family-ledger/core';
import { useTodayStore } from '@/stores/today';

export const useToday = (): Day => useTodayStore((state) => state.today);
