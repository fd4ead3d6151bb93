import { canSubmitIdentity, isActive } from '@ride/common/accounts.js';
import { MembershipCard } from '../../components/fleet/MembershipCard';
import { Banner, Button, EmptyState, QueryState, Screen } from '../../components/ui';
import { useUser } from '../../context/session';
import { useMemberships } from '../../hooks/fleets/fleets';
import { useOpen } from '../../hooks/screen/navigation';

export function MyFleetsScreen() {
  const user = useUser();
  const open = useOpen();
  const query = useMemberships();
  return (
    <Screen
      onRefresh={query.refetch}
      footer={
        <Button label="Join a fleet" disabled={!isActive(user)} onPress={() => open('JoinFleet')} />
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
