import { useTranslation } from 'react-i18next';
import { useProfile } from '@/hooks/account/useProfile';

/** A member as they look now, whatever they were called when they wrote. */
export function useAuthor(uid: string | null) {
  const { t } = useTranslation();
  const profile = useProfile(uid).data;
  const isGone = uid === null || profile === null;
  return {
    name: profile?.displayName ?? t(isGone ? 'comments.anonymous' : 'comments.member'),
    avatarId: profile?.avatarId,
  };
}
