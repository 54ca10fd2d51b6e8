import type { Business } from '@fleet/domain';
import { useStore } from 'zustand';
import { useWorkspace } from './useFleet';

export const useBusiness = (): Business => useStore(useWorkspace().view, (view) => view.business);
