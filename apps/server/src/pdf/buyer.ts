import type { Invoice } from '@fleet/domain';

/** The client, as the other party of a document. */
export const buyerBlock = ({ name, company, legalId, address }: Invoice['buyer'], label = 'Billed to') => ({
  label,
  name: company ?? name,
  lines: [company && name, address, legalId && `Legal ID: ${legalId}`],
});
