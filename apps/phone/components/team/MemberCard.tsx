import { invitationEnd, type Member } from '@fleet/domain';
import { View } from 'react-native';
import { useNow } from '@/hooks/useNow';
import { Avatar } from '../kit/Avatar';
import { Badge } from '../kit/Badge';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Columns } from '../kit/Columns';
import { IconButton } from '../kit/IconButton';
import { Text } from '../kit/Text';

const STANDINGS = {
  owner: { label: 'Owner', tone: 'primary', icon: 'star' },
  staff: { label: 'Staff', tone: 'success', icon: 'checkmark-circle' },
  invited: { label: 'Invited', tone: 'warning', icon: 'time' },
  expired: { label: 'Expired', tone: 'danger', icon: 'time' },
} as const;

function standingOf({ status, role, updatedAt }: Member, now: number): keyof typeof STANDINGS {
  if (status !== 'invited') return role;
  return invitationEnd(updatedAt) > now ? 'invited' : 'expired';
}

interface Props {
  member: Member;
  onShowCode: () => void;
  onInviteAgain: () => void;
  onRemove: () => void;
}

export function MemberCard({ member, onShowCode, onInviteAgain, onRemove }: Props) {
  const standing = standingOf(member, useNow());
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={member.email} tone={STANDINGS[standing].tone} />
        <View className="flex-1 gap-1">
          <Text variant="strong">{member.email}</Text>
          <Badge {...STANDINGS[standing]} />
        </View>
        {standing !== 'owner' && (
          <View className="-mx-2">
            <IconButton plain icon="trash-outline" label={`Remove ${member.email}`} onPress={onRemove} />
          </View>
        )}
      </View>
      {member.status === 'invited' && (
        <Columns>
          {standing === 'invited' && (
            <Button compact variant="secondary" label="Show code" onPress={onShowCode} />
          )}
          <Button compact variant="secondary" label="Invite again" onPress={onInviteAgain} />
        </Columns>
      )}
    </Card>
  );
}
