import { isActive } from '@ride/common/accounts.js';
import { useUser } from '../../context/session';
import { useSetMark } from '../../hooks/rides/marks';
import { RowGroup } from '../ui';
import { SwitchRow } from '../ui/SwitchRow';
import { BlockRow } from './BlockRow';

export const TrustSwitch = (props) => (
  <SwitchRow
    icon="heart-outline"
    title="Trust this driver"
    subtitle="Drivers you trust lead your offers."
    {...props}
  />
);

/** Trusting and blocking, for a driver's profile. */
export function MarkActions({ driver }) {
  const { run, disabled } = useSetMark('passenger');
  const setter = (mark) => (on) => run({ personId: driver.id, mark, on });
  if (!isActive(useUser())) return null;
  return (
    <RowGroup>
      {driver.ridesTogether > 0 && !driver.blocked && (
        <TrustSwitch value={driver.trusted} disabled={disabled} onChange={setter('trusted')} />
      )}
      <BlockRow
        whom="driver"
        person={driver}
        trusted={driver.trusted}
        blocked={driver.blocked}
        disabled={disabled}
        onChange={setter('blocked')}
      />
    </RowGroup>
  );
}
