import { CHECKLIST_POINTS, type Inspection } from '@fleet/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsQueued } from '@/hooks/useCached';
import { useFormat } from '@/hooks/useFormat';
import { useWaitingPhotos } from '@/hooks/useWaitingPhotos';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { IconTile } from '../kit/IconTile';
import { Text } from '../kit/Text';
import { formatMileage } from '../vehicles/wording';
import { DamageReport } from './DamageReport';
import { CHECKLIST_LABELS, INSPECTION_LOOK } from './wording';

interface Props {
  inspection: Inspection;
  title?: string;
  action?: ReactNode;
}

export function InspectionCard({ inspection, title, action }: Props) {
  const { id, kind, at, mileage, fuelPct, checklist, damages } = inspection;
  const { instant } = useFormat();
  const waiting = useWaitingPhotos(id);
  const isQueued = useIsQueued(id);
  const issues = CHECKLIST_POINTS.filter((point) => checklist[point] === 'issue');
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={INSPECTION_LOOK[kind].icon}
          tone={issues.length + damages.length > 0 ? 'warning' : 'success'}
        />
        <View className="flex-1">
          <Text variant="heading">{title ?? INSPECTION_LOOK[kind].label}</Text>
          <Text variant="caption">{instant(at)}</Text>
        </View>
        {action}
      </View>
      <Text variant="strong">{`${formatMileage(mileage)} · fuel ${fuelPct}%`}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        {issues.length === 0 && <Badge tone="success" icon="checkmark" label="Checklist OK" />}
        {issues.map((point) => (
          <Badge key={point} tone="warning" icon="warning" label={`${CHECKLIST_LABELS[point]}: issue`} />
        ))}
        {damages.length === 0 && <Badge label="No damage" />}
        {isQueued && <Badge tone="warning" icon="cloud-upload-outline" label="Waiting to send" />}
      </View>
      {damages.map((damage, index) => (
        <DamageReport
          key={index}
          damage={damage}
          waiting={waiting.filter(({ damageIndex }) => damageIndex === index)}
        />
      ))}
    </Card>
  );
}
