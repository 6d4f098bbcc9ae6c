import { useCompanyData, useMember } from '../../../services/hooks';

/** Names a member within a sentence. Without `memberId`, it is the signed-in member. */
export function useMemberName(memberId: string | undefined): string {
  const member = useMember();
  const { members } = useCompanyData();
  if (memberId === undefined || memberId === member.id) return 'you';
  return members.find(({ id }) => id === memberId)?.name ?? 'a teammate';
}
