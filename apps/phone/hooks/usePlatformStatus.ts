import type { PlatformStatus } from '@fleet/domain';
import { useResource } from './useResource';

// A refused token changes no record, so the feeds would not tell.
const EVERY_MS = 30_000;

/** What every member may know about the import: its warning, and how many decisions wait. */
export const usePlatformStatus = (): PlatformStatus | undefined =>
  useResource<PlatformStatus>('/platform/status', undefined, { everyMs: EVERY_MS }).data;
