import { useConfirm, useToast } from '../../context/feedback';
import { useLeaveFleet } from '../../hooks/fleets/fleets';
import { formatDay } from '../../utils/dates';
import { describeCompliance } from '../../utils/fleets';
import { Banner, Button, Card, Row } from '../ui';

const WALLET_CAN_MEND = ['expiring', 'non_compliant'];

export function MembershipCard({ membership, onOpenWallet }) {
  const { fleetId, fleetName, joinedAt, compliance } = membership;
  const toast = useToast();
  const confirm = useConfirm();
  const leave = useLeaveFleet(fleetId);

  async function askToLeave() {
    const agreed = await confirm({
      title: `Leave ${fleetName}?`,
      message: 'You lose the use of its vehicles, and will need a new invite to come back.',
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
      <Banner
        {...describeCompliance(membership)}
        onPress={WALLET_CAN_MEND.includes(compliance) ? onOpenWallet : undefined}
      />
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
