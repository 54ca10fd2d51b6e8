import {
  newVehicleSchema,
  vehiclePatchSchema,
  vehicleQuery,
  vehicleRevenueSchema,
  vehicleSchema,
} from '@fleet/domain';
import type { Api } from '../http/api';
import { recordRoutes } from '../http/record-routes';
import { listVehicles, readVehicle, readVehicleRevenue } from './queries';
import { addVehicle, deleteVehicle, editVehicle } from './vehicles';

export function vehicleRoutes(api: Api): void {
  recordRoutes(api, {
    feed: 'vehicles',
    noun: 'vehicle',
    schemas: {
      record: vehicleSchema,
      query: vehicleQuery,
      create: newVehicleSchema,
      patch: vehiclePatchSchema,
    },
    list: listVehicles,
    read: readVehicle,
    create: addVehicle,
    edit: editVehicle,
    remove: deleteVehicle,
  });
  api.read({
    url: '/vehicles/:id/revenue',
    summary: 'All that a vehicle has earned',
    response: vehicleRevenueSchema,
    run: (scope, { params }) => readVehicleRevenue(scope, params.id),
  });
}
