import { MembershipCard } from '../../components/fleet/MembershipCard';
import { IdentityNotice } from '../../components/identity/IdentityNotice';
import { Button, EmptyState, QueryState, Screen } from '../../components/ui';
import { useMemberships } from '../../hooks/fleets/fleets';
import { useOpen } from '../../hooks/screen/navigation';
import { useCanWrite } from '../../hooks/server/api';

export function MyFleetsScreen() {
  const open = useOpen();
  const canWrite = useCanWrite();
  const query = useMemberships();
  return (
    <Screen
      footer={
        <Button label="Join a fleet" disabled={!canWrite} onPress={() => open('JoinFleet')} />
      }
    >
      {query.data?.length > 0 && <IdentityNotice />}
      <QueryState query={query}>
        {(memberships) =>
          memberships.length ? (
            memberships.map((membership) => (
              <MembershipCard key={membership.id} membership={membership} />
            ))
          ) : (
            <EmptyState
              icon="account-group-outline"
              title="You are not in a fleet"
              hint="If a fleet has invited you, open its link or enter its code."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
