import { canSubmitIdentity } from '@ride/common/accounts.js';
import { MembershipCard } from '../../components/fleet/MembershipCard';
import { Banner, Button, EmptyState, QueryState, Screen } from '../../components/ui';
import { useUser } from '../../context/session';
import { useMemberships } from '../../hooks/fleets/fleets';
import { useOpen } from '../../hooks/screen/navigation';
import { useCanWrite } from '../../hooks/server/api';

export function MyFleetsScreen() {
  const user = useUser();
  const open = useOpen();
  const canWrite = useCanWrite();
  const query = useMemberships();
  return (
    <Screen
      footer={
        <Button label="Join a fleet" disabled={!canWrite} onPress={() => open('JoinFleet')} />
      }
    >
      {query.data?.length > 0 && canSubmitIdentity(user) && (
        <Banner
          icon="card-account-details-outline"
          title="Verify your identity"
          message="You need this before you can offer rides."
          onPress={() => open('Identity')}
        />
      )}
      <QueryState query={query}>
        {(memberships) =>
          memberships.length ? (
            memberships.map((membership) => (
              <MembershipCard
                key={membership.id}
                membership={membership}
                onOpenWallet={() => open('Wallet')}
              />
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
