import type { PlatformConnection, PlatformStatus, Review, SyncRun } from '@fleet/domain';
import { BUSINESS_ID, nextId } from './records';

const AT = '2025-03-10T09:00:00.000Z';

export const aStatus = (fields: Partial<PlatformStatus> = {}): PlatformStatus => ({
  connected: true,
  autoSync: false,
  lastSuccessAt: AT,
  syncing: false,
  warning: null,
  reviewCount: 0,
  ...fields,
});

export const aConnection = (fields: Partial<PlatformConnection> = {}): PlatformConnection => ({
  connected: true,
  autoSync: true,
  pricesIncludeVat: true,
  historyFrom: '2023-03-10',
  lastSuccessAt: AT,
  lastError: null,
  tokenRefused: false,
  webhookPath: '/platform/webhook/abc',
  webhookSet: false,
  lastWebhookAt: null,
  runningSyncId: null,
  history: null,
  unavailable: null,
  ...fields,
});

export const aRun = (fields: Partial<SyncRun> = {}): SyncRun => ({
  id: nextId(),
  businessId: BUSINESS_ID,
  updatedAt: AT,
  at: AT,
  finishedAt: AT,
  status: 'done',
  trigger: 'manual',
  platform: 'getaround',
  imported: 0,
  updated: 0,
  skipped: 0,
  unchanged: 0,
  newVehicles: 0,
  newClients: 0,
  conflicts: 0,
  error: null,
  progress: { done: 0, total: 0, secondsLeft: 0 },
  continues: false,
  outcomes: [],
  ...fields,
});

export const aReview = (fields: Partial<Review> = {}): Review => ({
  id: nextId(),
  kind: 'not_returned',
  title: 'Is this car back?',
  explanation: 'It ended over two days ago.',
  count: 1,
  bookingIds: [],
  choices: ['returned'],
  options: [{ choice: 'returned', label: 'The car is back', tone: 'primary' }],
  ...fields,
});

export const pageWith = (...items: unknown[]) => ({ items, next: null });
