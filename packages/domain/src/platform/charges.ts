export const TRIP_PRICE = 'driver_rental_payment';
export const COMMISSION = 'drivy_service_fee';
/** The part of an invoice's total that its charges do not explain. */
export const UNITEMISED = 'unitemised';
/** What a file says a rental earned although it was cancelled. */
export const CANCELLED_EARNINGS = 'cancelled_earnings';

const REVENUE_CHARGES = {
  [TRIP_PRICE]: 'Trip price',
  mileage_package: 'Mileage package',
  extra_distance_payment: 'Extra distance',
  delivery_fee: 'Delivery',
  driver_late_return_fee: 'Late return fee',
  driver_compensation: 'Discount',
};

const CANCELLATION_CHARGES = {
  driver_cancellation_fee: 'Driver’s cancellation fee',
  drivy_cancellation_fee: 'Cancellation fee covered by the platform',
  drivy_unfulfillment_fee: 'Your late cancellation penalty',
};

const LABELS = new Map(
  Object.entries({
    ...REVENUE_CHARGES,
    ...CANCELLATION_CHARGES,
    [COMMISSION]: 'Commission',
    [UNITEMISED]: 'Not itemised',
    [CANCELLED_EARNINGS]: 'Earned on a cancelled rental',
    mileage_package_insurance: 'Mileage package insurance',
    driver_gas_refill_fee: 'Refuelling fee',
    driver_gas_compensation: 'Fuel adjustment',
    driver_recharging_fee: 'Recharging fee',
    driver_toll_compensation: 'Tolls',
    driver_mess_fee: 'Cleaning fee',
    driver_infraction_fee: 'Penalty notice handling',
    driver_compensation_for_offsite_payment: 'Paid on site',
    owner_infraction_compensation: 'Penalty notice',
    damage_compensation: 'Damage',
    claims_owner_fee_cg: 'Claim handling fee',
    drivy_breakdown_management_fee: 'Breakdown fee',
    drivy_late_return_fee: 'Late return fee covered by the platform',
    drivy_mess_fee: 'Cleaning fee covered by the platform',
    drivy_gas_compensation: 'Fuel covered by the platform',
    self_insurance_payment: 'Insurance collected',
    additional_self_insurance_payment: 'Additional insurance collected',
    guarantee_earning: 'Earnings guarantee',
    other_compensation: 'Adjustment',
  }),
);

export const isRevenueCharge = (type: string): boolean => Object.hasOwn(REVENUE_CHARGES, type);
export const isCancellationCharge = (type: string): boolean => Object.hasOwn(CANCELLATION_CHARGES, type);

/** The platform keeps adding types, so an unknown one is spelt out from its name. */
export const chargeLabel = (type: string): string =>
  LABELS.get(type) ?? type.charAt(0).toUpperCase() + type.slice(1).replaceAll('_', ' ');
