import { Linking, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Notice } from '@/components/kit/Notice';
import { Section } from '@/components/kit/Section';
import { Text } from '@/components/kit/Text';
import { useDialogs } from '@/components/kit/useDialogs';
import { useBusiness } from '@/hooks/useBusiness';

const GETAROUND_MAIL = 'owner-api@getaround.com';

/** How to have Getaround register the address. */
export function WebhookRequest({ address }: { address: string }) {
  const { name } = useBusiness();
  const { attempt } = useDialogs();
  const subject = encodeURIComponent(`Owner API webhook for ${name}`);
  const body = encodeURIComponent(
    `Hello,\n\nPlease send the Owner API events of ${name} to this address, and let us have the secret that signs them:\n\n${address}\n\nThank you.`,
  );

  return (
    <Section icon="mail-outline" title="Ask Getaround">
      <Text tone="neutral" selectable>
        {`Send this address to ${GETAROUND_MAIL}. They register it and reply with a secret.`}
      </Text>
      <View className="rounded-field border border-line bg-page p-3">
        <Text selectable>{address}</Text>
      </View>
      {address.startsWith('https:') ? (
        <Button
          variant="secondary"
          icon="mail-outline"
          label="Write the e-mail"
          onPress={() =>
            attempt(() => Linking.openURL(`mailto:${GETAROUND_MAIL}?subject=${subject}&body=${body}`))
          }
        />
      ) : (
        <Notice
          kind="warning"
          message="Getaround only calls a public HTTPS address. Give your server one, then sign in through it."
        />
      )}
    </Section>
  );
}
