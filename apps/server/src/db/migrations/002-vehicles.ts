import { externalIdTable, feedIndex, RECORD, RECORD_KEY, uniqueIndex } from './parts';

export const createVehicles = [
  `create table vehicles (
    ${RECORD}, plate text not null, "plateKey" text not null, make text not null, model text not null, year integer,
    category text not null, mileage integer not null, status text not null, "isOut" integer not null,
    "nextServiceDate" text, "insuranceExpiry" text, "dailyRateCents" bigint not null, "externalId" text,
    "needsReview" integer not null, archived integer not null, "searchText" text not null, ${RECORD_KEY})`,
  uniqueIndex('vehicles', 'plate', ['plateKey']),
  feedIndex('vehicles'),
  ...externalIdTable('vehicleExternalIds', 'vehicles'),
];
