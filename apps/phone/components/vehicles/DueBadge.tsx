import type { DueDate } from '@fleet/domain';
import { Badge } from '../kit/Badge';

const WORDS = {
  service: { icon: 'build', coming: 'Service', passed: 'Service overdue' },
  insurance: { icon: 'shield', coming: 'Insurance ends', passed: 'Insurance expired' },
} as const;

export function DueBadge({ due: { kind, daysLeft } }: { due: DueDate }) {
  const { icon, coming, passed } = WORDS[kind];
  if (daysLeft < 0) return <Badge tone="danger" icon={icon} label={passed} />;
  const when = ['today', 'tomorrow'][daysLeft] ?? `in ${daysLeft} days`;
  return <Badge tone="warning" icon={icon} label={`${coming} ${when}`} />;
}
