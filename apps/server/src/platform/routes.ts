import type { Api } from '../http/api';

export function platformRoutes(_api: Api): void {}
