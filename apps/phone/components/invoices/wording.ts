import type { InvoiceStatus } from '@fleet/domain';
import type { Tone } from '@/theme/tones';
import type { IconName } from '../kit/Icon';

export const INVOICE_STATUS_LOOK: Record<InvoiceStatus, { label: string; tone: Tone; icon: IconName }> = {
  issued: { label: 'Issued', tone: 'warning', icon: 'time' },
  paid: { label: 'Paid', tone: 'success', icon: 'checkmark-circle' },
  void: { label: 'Void', tone: 'neutral', icon: 'close-circle' },
};
