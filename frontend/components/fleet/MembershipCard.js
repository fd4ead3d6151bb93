import { useConfirm, useToast } from '../../context/feedback';
import { useLeaveFleet } from '../../hooks/fleets/fleets';
import { formatDay } from '../../utils/dates';
import { describeCompliance } from '../../utils/fleets';
import { Banner, Button, Card, Row } from '../ui';

export function MembershipCard({ membership, onOpenWallet }) {
  const { fleetId, fleetName, joinedAt, complianceCause } = membership;
  const isMine = complianceCause?.type && !complianceCause.ofFleet;
  const toast = useToast();
  const confirm = useConfirm();
  const leave = useLeaveFleet(fleetId);

  async function askToLeave() {
    const agreed = await confirm({
      title: `Leave ${fleetName}?`,
      message:
        'You lose its vehicles, and a ride in one that has not started is cancelled. You will need a new invite to come back.',
      icon: 'exit-run',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      destructive: true,
    });
    if (agreed) leave.run(undefined, () => toast.show({ title: `You left ${fleetName}` }));
  }

  return (
    <Card>
      <Row
        icon="account-group-outline"
        title={fleetName}
        subtitle={`Joined ${formatDay(joinedAt)}`}
      />
      <Banner {...describeCompliance(membership)} onPress={isMine ? onOpenWallet : undefined} />
      <Button
        small
        variant="secondary"
        label="Leave fleet"
        accessibilityLabel={`Leave fleet ${fleetName}`}
        write={leave}
        onPress={askToLeave}
      />
    </Card>
  );
}
