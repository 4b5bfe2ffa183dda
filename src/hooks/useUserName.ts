import { useMembers } from './useRecords';

/** Returns a function that names a user of the current organisation. */
export function useUserName(): (userId: string | undefined) => string {
  const members = useMembers();
  return (userId) => {
    const member = userId ? members.find((candidate) => candidate.userId === userId) : undefined;
    return member?.displayName ?? member?.email ?? 'Former member';
  };
}
