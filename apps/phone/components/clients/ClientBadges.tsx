import { licenceWarning, type Client } from '@fleet/domain';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Badge } from '../kit/Badge';

interface Props {
  client: Client;
  /** For a page that spells the warnings out. */
  withoutWarnings?: boolean;
}

/** Draws nothing for a client with nothing to remark on. */
export function ClientBadges({ client, withoutWarnings = false }: Props) {
  const { timeZone, money } = useFormat();
  const { rentingNow, archived, fromPlatform, totals } = client;
  const doNotRent = !withoutWarnings && client.doNotRent;
  const licence = archived || withoutWarnings ? null : licenceWarning(client, { timeZone });
  const owes = !withoutWarnings && totals.owed > 0;
  if (!(doNotRent || licence || owes || rentingNow || fromPlatform || archived)) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {doNotRent && <Badge tone="danger" icon="ban" label="Do not rent" />}
      {licence && <Badge tone="warning" icon="card-outline" label={licence.title} />}
      {owes && <Badge tone="warning" icon="wallet-outline" label={`Owes ${money(totals.owed)}`} />}
      {rentingNow && <Badge tone="success" icon="key" label="Renting now" />}
      {fromPlatform && <Badge tone="platform" icon="globe-outline" label="Platform" />}
      {archived && <Badge icon="archive-outline" label={client.erased ? 'Erased' : 'Archived'} />}
    </View>
  );
}
