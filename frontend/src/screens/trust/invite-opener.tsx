import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { HAS_SERVER } from '../../services/backend';
import { usePendingInvite } from '../../stores/invite.store';

/** Opens the join screen for a link, once someone is signed in. */
export function InviteOpener(): null {
  const navigation = useNavigation();
  const { inviteCode } = usePendingInvite();
  useEffect(() => {
    if (inviteCode && HAS_SERVER)
      navigation.navigate('JoinCircle', { inviteCode });
  }, [inviteCode, navigation]);
  return null;
}
