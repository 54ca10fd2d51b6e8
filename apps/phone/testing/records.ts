import { CLIENT_DEFAULTS, NO_CLIENT_HISTORY, VEHICLE_DEFAULTS, withVat } from '@fleet/domain';
import type { Booking, Business, Client, Vehicle } from '@fleet/domain';

let made = 0;
export const nextId = () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;

export const BUSINESS_ID = nextId();
export const UID = nextId();
const LONG_AGO = '2025-01-01T00:00:00.000Z';
const stamp = () => ({ id: nextId(), businessId: BUSINESS_ID, updatedAt: LONG_AGO });

export const aBusiness = (fields: Partial<Business> = {}): Business => ({
  id: BUSINESS_ID,
  ownerUid: UID,
  name: 'Azur Location',
  legalId: '812 345 678 00019',
  address: '4 rue du Port, 06300 Nice',
  invoicePrefix: 'AZ',
  defaultVatRate: 20,
  currency: 'EUR',
  timeZone: 'Europe/Paris',
  country: 'FR',
  vatNumber: '',
  invoiceFooter: '',
  nextInvoiceNumber: 1,
  createdAt: LONG_AGO,
  updatedAt: LONG_AGO,
  ...fields,
});

export const aVehicle = (fields: Partial<Vehicle> = {}): Vehicle => ({
  ...VEHICLE_DEFAULTS,
  ...stamp(),
  plate: 'AB-123-CD',
  make: 'Renault',
  model: 'Clio',
  dailyRate: 45,
  ...fields,
});

export const aClient = (fields: Partial<Client> = {}): Client => ({
  ...CLIENT_DEFAULTS,
  ...stamp(),
  firstName: 'Jean',
  lastName: 'Dupont',
  ...NO_CLIENT_HISTORY,
  createdAt: LONG_AGO,
  ...fields,
});

export const aBooking = (fields: Partial<Booking> = {}): Booking => ({
  ...stamp(),
  vehicleId: nextId(),
  clientId: nextId(),
  clientName: 'Jean Dupont',
  start: '2025-03-10T09:00:00.000Z',
  end: '2025-03-12T09:00:00.000Z',
  status: 'pending',
  source: 'manual',
  platform: null,
  externalId: null,
  priceExVat: 100,
  vatRate: 20,
  ...withVat(fields.priceExVat ?? 100, fields.vatRate ?? 20),
  deposit: 0,
  startMileage: null,
  endMileage: null,
  notes: '',
  conflictsWith: [],
  invoice: null,
  damageCount: 0,
  ...fields,
});
