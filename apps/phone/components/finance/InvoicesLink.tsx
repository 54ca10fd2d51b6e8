import { counted, type InvoiceSummary } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { useFormat } from '@/hooks/useFormat';
import { SettingsGroup } from '../kit/SettingsGroup';
import { SettingsRow } from '../kit/SettingsRow';

export function InvoicesLink({ unpaid }: { unpaid?: InvoiceSummary['issued'] }) {
  const { navigate } = useNavigation();
  const { money } = useFormat();
  const owed = unpaid?.count
    ? `${money(unpaid.totalIncVat)} owed on ${counted(unpaid.count, 'invoice')}, all months`
    : 'Nothing is owed';
  return (
    <SettingsGroup>
      <SettingsRow
        icon="receipt-outline"
        tone={unpaid?.count ? 'warning' : 'primary'}
        title="Invoices"
        caption={unpaid ? owed : 'Issued, paid and void'}
        onPress={() => navigate('Invoices')}
      />
    </SettingsGroup>
  );
}
