import type { Api } from '../http/api';
import { syncRoutes } from './sync-routes';

export function platformRoutes(api: Api): void {
  syncRoutes(api);
}
