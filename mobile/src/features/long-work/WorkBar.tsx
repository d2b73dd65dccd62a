import { ProgressBar } from '@/components';
import { useWorkPercent } from '@/hooks/upkeep';

/** Follows the backend's work for as long as it is rendered. */
export function WorkBar({ label }: { label: string }) {
  return <ProgressBar percent={useWorkPercent()} color="accent" label={label} />;
}
