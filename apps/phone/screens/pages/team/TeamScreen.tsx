import type { Member } from '@fleet/domain';
import { useState } from 'react';
import { Button } from '@/components/kit/Button';
import { List } from '@/components/kit/List';
import { Page } from '@/components/kit/Page';
import { Sheet } from '@/components/kit/Sheet';
import { useDialogs } from '@/components/kit/useDialogs';
import { InvitationDetails, type ShownInvitation } from '@/components/team/InvitationDetails';
import { InviteForm } from '@/components/team/InviteForm';
import { MemberCard } from '@/components/team/MemberCard';
import { useTeam } from '@/hooks/useTeam';

export function TeamScreen() {
  const team = useTeam();
  const { confirm, attempt, notify } = useDialogs();
  const [sheet, setSheet] = useState<'form' | ShownInvitation | null>(null);

  async function invite(email: string) {
    const invitation = await team.invite(email);
    setSheet(invitation.mailed ? null : invitation);
    if (invitation.mailed) notify(`Invitation sent to ${email}`);
  }

  async function inviteAgain({ email }: Member) {
    const message = `${email} gets a new code, and the old one stops working.`;
    if (await confirm({ title: 'Invite again?', message, confirmLabel: 'Invite again' }))
      await attempt(() => invite(email));
  }

  async function remove({ id, email, status }: Member) {
    const message =
      status === 'invited'
        ? `The invitation for ${email} stops working.`
        : `${email} is signed out on every device at once. The work they have sent stays.`;
    if (await confirm({ title: 'Remove from the team?', message, confirmLabel: 'Remove', danger: true }))
      await attempt(() => team.remove(id), `${email} removed`);
  }

  return (
    <Page
      title="Team"
      caption="Who can use this business"
      scroll={false}
      footer={<Button icon="person-add-outline" label="Invite staff" onPress={() => setSheet('form')} />}
    >
      <List
        items={team.members}
        keyOf={({ id }) => id}
        renderItem={(member) => (
          <MemberCard
            member={member}
            onShowCode={() => setSheet(member)}
            onInviteAgain={() => inviteAgain(member)}
            onRemove={() => remove(member)}
          />
        )}
        loading={team.loading}
        error={team.error}
        onRefresh={team.refresh}
        onEndReached={team.loadMore}
        loadingMore={team.loadingMore}
        empty={{ icon: 'people-outline', title: 'Nobody here yet', message: 'Invite your staff by e-mail.' }}
      />
      <Sheet
        visible={sheet !== null}
        title={sheet === 'form' ? 'Invite staff' : 'Invitation'}
        onClose={() => setSheet(null)}
      >
        {sheet === 'form' ? (
          <InviteForm onInvite={invite} />
        ) : (
          sheet && <InvitationDetails invitation={sheet} />
        )}
      </Sheet>
    </Page>
  );
}
