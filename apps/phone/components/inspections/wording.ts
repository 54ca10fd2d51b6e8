import type { Inspection, InspectionKind } from '@fleet/domain';
import type { IconName } from '../kit/Icon';

export const INSPECTION_LOOK: Record<InspectionKind, { label: string; icon: IconName }> = {
  checkout: { label: 'Checkout', icon: 'key-outline' },
  return: { label: 'Return', icon: 'return-down-back' },
};

export const CHECKLIST_LABELS: Record<keyof Inspection['checklist'], string> = {
  exterior: 'Exterior',
  interior: 'Interior',
  tyres: 'Tyres',
  documents: 'Documents',
};

export const DAMAGE_ZONES = [
  'Front',
  'Rear',
  'Left side',
  'Right side',
  'Roof',
  'Windscreen and windows',
  'Mirrors and lights',
  'Wheels and tyres',
  'Interior',
  'Boot or load area',
  'Other',
];

export const countPhotos = (count: number) => `${count} ${count === 1 ? 'photo' : 'photos'}`;
