import type { Caller } from '@fleet/stand-ins/api';
import type { Page } from '@playwright/test';
import { button } from './controls';

export const FIRST_OF_MARCH = new Date('2025-03-01T12:00:00Z');

/** AB-123-CD at 45.00 a day, and Jean Dupont, whose licence is in order. */
export async function addParties(owner: Caller) {
  const vehicle = await owner.addVehicle({ plate: 'AB-123-CD', dailyRate: 45 });
  const client = await owner.addClient({ licenceNumber: '12AB34567', licenceExpiry: '2199-01-01' });
  return { vehicleId: vehicle.id, clientId: client.id };
}

export const formLink = (params: Record<string, string>) => `booking-form?${new URLSearchParams(params)}`;

/** A booking of AB-123-CD on the calendar. */
export const bar = (page: Page, ending = /.*/) => button(page, new RegExp(`, AB-123-CD, .*${ending.source}`));
