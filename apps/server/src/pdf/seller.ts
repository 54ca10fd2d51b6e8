import type { Invoice } from '@fleet/domain';

/** How a business is named on every document it issues. */
export const sellerBlock = ({ name, address, legalId, vatNumber }: Invoice['seller'], label = 'From') => ({
  label,
  name,
  lines: [address, `Legal ID: ${legalId}`, vatNumber && `VAT number: ${vatNumber}`],
});
