import { selectNow } from '../store/selectors';
import { useAppSelector } from './useStore';

const RENDER_INTERVAL_MS = 15_000;

function isWithinRenderInterval(previous: number, next: number): boolean {
  return Math.abs(next - previous) < RENDER_INTERVAL_MS;
}

/** The server's time in epoch milliseconds, for relative times. It lags by up to 15 s. */
export function useNow(): number {
  return useAppSelector(selectNow, isWithinRenderInterval);
}
