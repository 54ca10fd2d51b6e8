import { formatDaysLeft, type DueDate } from '@fleet/domain';
import { Badge } from '../kit/Badge';

const WORDS = {
  service: { icon: 'build', coming: 'Service', passed: 'Service overdue' },
  insurance: { icon: 'shield', coming: 'Insurance ends', passed: 'Insurance expired' },
} as const;

export function DueBadge({ due: { kind, daysLeft } }: { due: DueDate }) {
  const { icon, coming, passed } = WORDS[kind];
  if (daysLeft < 0) return <Badge tone="danger" icon={icon} label={passed} />;
  return <Badge tone="warning" icon={icon} label={`${coming} ${formatDaysLeft(daysLeft)}`} />;
}
