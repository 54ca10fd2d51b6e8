import { randomUUID } from 'node:crypto';
import { compactKey, type VehicleMatch } from '@fleet/domain';
import type { ExternalIdRow, Unscoped } from '../../db/columns';
import type { PlatformCar } from '../rental';

/** The source under which a plate keeps leading to its vehicle after it is corrected or joined away. */
export const FORMER_PLATE = '(former plate)';

interface KnownVehicle {
  id: string;
  plate: string;
  externalId: string | null;
}

type Alias = Unscoped<ExternalIdRow>;

export interface VehicleChanges {
  created: (PlatformCar & { id: string })[];
  /** Those whose blank `externalId` was filled. */
  identified: KnownVehicle[];
  aliases: Alias[];
}

/** Tells whether a platform still names the same car, whatever has happened to our vehicle since. */
export const carKeyOf = (car: PlatformCar): string =>
  car.externalId === null ? `plate:${compactKey(car.plate)}` : `id:${car.externalId}`;

const aliasKey = (source: string, externalId: string) => `${source}\n${externalId}`;

/** Finds a platform's cars in the fleet, by external id and then by plate, and notes what must be written. */
export class VehicleMatcher {
  private readonly byId = new Map<string, KnownVehicle>();
  private readonly byPlate = new Map<string, KnownVehicle>();
  private readonly byAlias = new Map<string, KnownVehicle | undefined>();
  readonly changes: VehicleChanges = { created: [], identified: [], aliases: [] };

  constructor(
    private readonly platform: string,
    vehicles: readonly KnownVehicle[],
    aliases: readonly Alias[],
  ) {
    for (const vehicle of vehicles) this.remember({ ...vehicle });
    for (const { source, externalId, recordId } of aliases) {
      this.byAlias.set(aliasKey(source, externalId), this.byId.get(recordId));
    }
  }

  match(car: PlatformCar): { id: string; by: VehicleMatch } {
    const { externalId } = car;
    const holder = externalId !== null && this.byAlias.get(aliasKey(this.platform, externalId));
    if (holder) return { id: holder.id, by: 'externalId' };

    const plate = compactKey(car.plate) ? car.plate.toUpperCase() : `NO PLATE ${externalId?.slice(-11)}`;
    const plateKey = compactKey(plate);
    const found = this.byPlate.get(plateKey) ?? this.byAlias.get(aliasKey(FORMER_PLATE, plateKey));
    const vehicle = found ?? this.create({ ...car, plate });

    if (externalId === null) this.alias(FORMER_PLATE, plateKey, vehicle);
    else this.alias(this.platform, externalId, vehicle);
    if (vehicle.externalId === null && externalId !== null) {
      this.changes.identified.push(Object.assign(vehicle, { externalId }));
    }
    return { id: vehicle.id, by: found ? 'plate' : 'created' };
  }

  plateOf(id: string): string {
    return this.byId.get(id)?.plate ?? '';
  }

  private alias(source: string, externalId: string, vehicle: KnownVehicle): void {
    if (this.byAlias.has(aliasKey(source, externalId))) return;
    this.byAlias.set(aliasKey(source, externalId), vehicle);
    this.changes.aliases.push({ source, externalId, recordId: vehicle.id });
  }

  private create(car: PlatformCar): KnownVehicle {
    const vehicle = { ...car, id: randomUUID() };
    this.changes.created.push(vehicle);
    this.remember(vehicle);
    return vehicle;
  }

  private remember(vehicle: KnownVehicle): void {
    this.byId.set(vehicle.id, vehicle);
    this.byPlate.set(compactKey(vehicle.plate), vehicle);
  }
}
