/** Whether there is any position to measure from, however old. */
import { usePositionStore } from '@/stores/position';

export function useHasPosition(): boolean {
  return usePositionStore((state) => state.origin !== null);
}
