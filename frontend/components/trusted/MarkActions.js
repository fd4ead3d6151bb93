import { useConfirm } from '../../context/feedback';
import { useSetMark } from '../../hooks/rides/marks';
import { Row, RowGroup } from '../ui';
import { SwitchRow } from '../ui/SwitchRow';

/** Trusting and blocking, for a driver's profile. */
export function MarkActions({ driver }) {
  const confirm = useConfirm();
  const setMark = useSetMark();
  const set = (mark, on) => setMark.run({ driverId: driver.id, mark, on });

  async function block() {
    const agreed = await confirm({
      title: `Block ${driver.displayName}?`,
      message:
        'They will not be offered to you again, and they are not told. You can undo this under Account.',
      confirmLabel: 'Block',
      icon: 'account-cancel-outline',
      destructive: true,
    });
    if (agreed) set('blocked', true);
  }

  return (
    <RowGroup>
      {driver.ridesTogether > 0 && !driver.blocked && (
        <SwitchRow
          icon="heart-outline"
          title="Trust this driver"
          subtitle="Trusted drivers lead your offers."
          value={driver.trusted}
          disabled={setMark.disabled}
          onChange={(on) => set('trusted', on)}
        />
      )}
      <Row
        icon="account-cancel-outline"
        tone={driver.blocked ? 'neutral' : 'bad'}
        title={driver.blocked ? 'Unblock this driver' : 'Block this driver'}
        right={null}
        disabled={setMark.disabled}
        onPress={driver.blocked ? () => set('blocked', false) : block}
      />
    </RowGroup>
  );
}
