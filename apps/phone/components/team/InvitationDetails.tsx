import { formatInstant, invitationEnd, invitationLink, type Member } from '@fleet/domain';
import { useBusiness } from '@/hooks/useBusiness';
import { useSession } from '@/hooks/useSession';
import { shareText } from '@/services/share-text';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { Screen } from '../kit/Screen';
import { Text } from '../kit/Text';
import { useDialogs } from '../kit/useDialogs';

/** `mailed` is known only just after inviting. */
export type ShownInvitation = Member & { mailed?: boolean };

export function InvitationDetails({ invitation }: { invitation: ShownInvitation }) {
  const { name, timeZone } = useBusiness();
  const { server } = useSession();
  const { attempt, notify } = useDialogs();
  const { email, updatedAt, mailed } = invitation;
  const code = invitation.inviteCode ?? '';
  const link = invitationLink(server, email, code);
  const terms = `It works once, for ${email} only, until ${formatInstant(invitationEnd(updatedAt), timeZone)}.`;

  const share = async () => {
    const inTheApp = `Or sign up in the app, with the server ${server} and the invitation code ${code}`;
    const message = [`Join ${name} on Fleet Manager:\n${link}`, inTheApp, terms].join('\n\n');
    if ((await shareText(message)) === 'copied') notify('Invitation copied. Paste it into a message.');
  };

  return (
    <Screen>
      {mailed === false && (
        <Notice kind="warning" title="No e-mail was sent" message="Pass this invitation on yourself." />
      )}
      <Card>
        <Text variant="label">Invitation code</Text>
        <Text variant="figure" selectable>
          {code}
        </Text>
        <Text variant="label">Link</Text>
        <Text selectable>{link}</Text>
      </Card>
      <Text variant="caption">{terms}</Text>
      <Button icon="share-outline" label="Share invitation" onPress={() => attempt(share)} />
    </Screen>
  );
}
