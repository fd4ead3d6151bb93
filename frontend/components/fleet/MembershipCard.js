import { useLeaveFleet } from '../../hooks/fleets/fleets';
import { useOpen } from '../../hooks/screen/navigation';
import { formatDay } from '../../utils/dates';
import { describeCompliance } from '../../utils/fleets';
import { ConfirmButton } from '../account/ConfirmButton';
import { Banner, Card, Row } from '../ui';

export function MembershipCard({ membership }) {
  const { fleetId, fleetName, joinedAt, complianceCause } = membership;
  const isMine = complianceCause?.type && !complianceCause.ofFleet;
  const open = useOpen();

  return (
    <Card>
      <Row
        icon="account-group-outline"
        title={fleetName}
        subtitle={`Joined ${formatDay(joinedAt)}`}
      />
      <Banner
        {...describeCompliance(membership)}
        onPress={isMine ? () => open('Wallet') : undefined}
      />
      <ConfirmButton
        small
        variant="secondary"
        label="Leave fleet"
        accessibilityLabel={`Leave fleet ${fleetName}`}
        question={{
          title: `Leave ${fleetName}?`,
          message:
            'You lose its vehicles, and a ride in one that has not started is cancelled. You will need a new invite to come back.',
          icon: 'exit-run',
          confirmLabel: 'Leave',
          cancelLabel: 'Stay',
        }}
        write={useLeaveFleet(fleetId)}
        done={`You left ${fleetName}`}
      />
    </Card>
  );
}
