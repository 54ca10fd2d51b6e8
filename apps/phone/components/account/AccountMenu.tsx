import { useNavigation } from '@react-navigation/native';
import { useSession } from '@/hooks/useSession';
import { AvatarMenu } from '../kit/AvatarMenu';
import { useSignOut } from './useSignOut';

export function AccountMenu() {
  const navigation = useNavigation();
  const { account, isOwner } = useSession();
  const signOut = useSignOut();
  return (
    <AvatarMenu
      name={account?.email ?? ''}
      caption={isOwner ? 'Owner' : 'Staff'}
      items={[
        {
          title: 'Business profile',
          icon: 'business-outline',
          onPress: () => navigation.navigate('BusinessProfile'),
        },
        { title: 'Sign out', icon: 'log-out-outline', onPress: signOut },
      ]}
    />
  );
}
