import { fullName, type Client } from '@fleet/domain';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { contact, type Channel } from '@/services/contact';
import { tones } from '@/theme/tones';
import { Avatar } from '../kit/Avatar';
import { Card } from '../kit/Card';
import { Icon, type IconName } from '../kit/Icon';
import { Text } from '../kit/Text';
import { useDialogs } from '../kit/useDialogs';
import { ClientBadges } from './ClientBadges';
import { toneOf } from './wording';

interface ContactProps {
  label: string;
  icon: IconName;
  channel: Channel;
  address: string | null;
}

function ContactButton({ label, icon, channel, address }: ContactProps) {
  const { attempt } = useDialogs();
  if (!address) return null;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => attempt(() => contact(channel, address))}
      className={`min-h-11 flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-field border active:opacity-70 ${tones.primary.tint}`}
    >
      <Icon name={icon} size={16} color={tones.primary.color} />
      <Text variant="label" tone="primary">
        {label}
      </Text>
    </Pressable>
  );
}

/** Who the client is, and how to reach them. */
export const ClientProfile = memo(function ClientProfile({ client }: { client: Client }) {
  const { phone, email, company } = client;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={fullName(client)} tone={toneOf(client)} />
        <View className="flex-1 gap-1">
          <Text variant="figure" role="heading" aria-level={2} selectable>
            {fullName(client)}
          </Text>
          {company ? <Text variant="caption">{company}</Text> : null}
          <ClientBadges client={client} withoutWarnings />
        </View>
      </View>
      {phone || email ? (
        <View className="flex-row gap-2">
          <ContactButton label="Call" icon="call" channel="tel" address={phone} />
          <ContactButton label="Text" icon="chatbubble" channel="sms" address={phone} />
          <ContactButton label="E-mail" icon="mail" channel="mailto" address={email} />
        </View>
      ) : null}
    </Card>
  );
});
