export type { Car, Invoice, Rental, User } from './account';
export { GetaroundStandIn, startGetaround, type Fault, type GetaroundOptions } from './stand-in';
