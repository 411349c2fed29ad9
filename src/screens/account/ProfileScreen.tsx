import { GuestProfile } from '@/components/account/GuestProfile';
import { MemberProfile } from '@/components/account/MemberProfile';
import { useSession } from '@/state/session';

export function ProfileScreen() {
  const { uid, account } = useSession();
  return uid && account ? <MemberProfile uid={uid} account={account} /> : <GuestProfile />;
}
