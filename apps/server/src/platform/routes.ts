import type { Api } from '../http/api';
import { rentalRoutes, reviewRoutes } from './review-routes';
import { syncRoutes } from './sync-routes';

export function platformRoutes(api: Api): void {
  syncRoutes(api);
  reviewRoutes(api);
  rentalRoutes(api);
}
