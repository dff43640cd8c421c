import type { Verdict } from '../domain/types';
import { Badge } from './Badge';
import { verdictLabels } from './labels';

interface VerdictBadgeProps {
  verdict: Verdict;
  /** Replaces the verdict's own word, for example with a dish name. */
  label?: string;
}

export function VerdictBadge({ verdict, label = verdictLabels[verdict] }: VerdictBadgeProps) {
  return <Badge label={label} tone={verdict} icon={verdict} />;
}
