import type { ReactNode } from 'react';
import { useMemberDetail } from '@/api/coaches';
import { useMe } from '@/api/me';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import type { Person } from '@/core/accounts/user';
import type { MemberDetail } from '@/core/coaches/member';

/** A coach's view of a member: the member's own days, with glucose in the coach's unit. */
export function WithMember({
  id,
  children,
}: {
  id: string;
  children: (member: MemberDetail) => ReactNode;
}): ReactNode {
  const { glucoseUnit } = useMe();
  return (
    <LoadedScreen title="Member" query={useMemberDetail(id)}>
      {(member) => children({ ...member, glucoseUnit })}
    </LoadedScreen>
  );
}

/** For a screen that shows one's own logs or, given another's id, a coached member's. */
export function WithPerson({
  id,
  children,
}: {
  id?: string;
  children: (person: Person) => ReactNode;
}): ReactNode {
  const me = useMe();
  return id && id !== me.id ? <WithMember id={id}>{children}</WithMember> : children(me);
}
