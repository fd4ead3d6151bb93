import { isActive } from '@ride/common/accounts.js';
import { REPORT_KINDS, reportObstacle } from '@ride/common/reports.js';
import { useUser } from '../../context/session';
import { useRegion } from '../../hooks/account/region';
import { useRideMarks } from '../../hooks/rides/marks';
import { useShareTrip } from '../../hooks/rides/sharing';
import { useOpen } from '../../hooks/screen/navigation';
import { serverNow } from '../../services/server/clock';
import { otherPartyOf, summariseTrip } from '../../utils/rides';
import { BlockRow } from '../trusted/BlockRow';
import { Row, RowGroup } from '../ui';

/** What can still be done about a ride that has ended. */
export function RideHelp({ ride }) {
  const open = useOpen();
  const share = useShareTrip();
  const marks = useRideMarks(ride);
  const { units } = useRegion();
  const other = otherPartyOf(ride);
  const canShare = ride.status === 'completed';
  const canBlock = isActive(useUser()) && !other.gone;
  const canReport = Object.keys(REPORT_KINDS).some(
    (kind) => !reportObstacle(ride, kind, new Date(serverNow())),
  );
  if (!canShare && !canReport && !canBlock) return null;

  return (
    <RowGroup>
      {canShare && (
        <Row
          icon="share-variant-outline"
          title="Share trip summary"
          onPress={() => share(summariseTrip(ride, units))}
        />
      )}
      {canReport && (
        <Row
          icon="flag-outline"
          title={canShare ? 'Report a problem or lost item' : 'Report a problem'}
          onPress={() => open('RideReport', { rideId: ride.id })}
        />
      )}
      {canBlock && (
        <BlockRow
          whom={ride.role === 'driver' ? 'passenger' : 'driver'}
          person={other}
          trusted={ride.role === 'passenger' && ride.trusted}
          blocked={ride.blocked}
          disabled={marks.disabled}
          onChange={(on) => marks.set('blocked', on)}
        />
      )}
    </RowGroup>
  );
}
