import type { Business } from '@fleet/domain';
import { Card } from '../kit/Card';
import { DetailRow } from '../kit/DetailRow';
import { Section } from '../kit/Section';
import { countryName, zoneName } from './regions';

export function BusinessDetails({ business }: { business: Business }) {
  return (
    <Card sections>
      <Section icon="business-outline" title="Business">
        <DetailRow label="Name" value={business.name} />
        <DetailRow label="Legal ID" value={business.legalId} />
        <DetailRow label="Address" value={business.address} />
      </Section>
      <Section icon="receipt-outline" title="Invoicing">
        <DetailRow label="VAT rate" value={`${business.defaultVatRate}%`} />
        <DetailRow label="Currency" value={business.currency} />
        <DetailRow label="Invoice prefix" value={business.invoicePrefix} />
        <DetailRow label="VAT number" value={business.vatNumber} />
        <DetailRow label="Footer" value={business.invoiceFooter} />
      </Section>
      <Section icon="globe-outline" title="Region">
        <DetailRow label="Time zone" value={zoneName(business.timeZone)} />
        <DetailRow label="Country" value={countryName(business.country)} />
      </Section>
    </Card>
  );
}
