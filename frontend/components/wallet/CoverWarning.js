import { nameOf } from '@ride/common/documents.js';
import { expiryPhrase } from '@ride/common/reminders.js';
import { coverIn, endsSoon, findVehicle } from '@ride/common/wallet.js';
import { useOpen } from '../../hooks/screen/navigation';
import { useWallet } from '../../hooks/wallet/documents';
import { adviseOnRenewal, isOwn } from '../../utils/wallet';
import { Banner } from '../ui';

/** Draws nothing unless cover in this vehicle is about to end. */
export function CoverWarning({ vehicleId }) {
  const open = useOpen();
  const { wallet } = useWallet();
  const vehicle = findVehicle(wallet, vehicleId);
  const { limit } = coverIn(wallet, vehicle);
  if (!limit || !endsSoon(wallet, limit)) return null;

  const own = isOwn(wallet, limit);
  return (
    <Banner
      tone="warning"
      title={`${nameOf(limit, vehicle)} ${expiryPhrase(limit.daysLeft)}`}
      message={own ? adviseOnRenewal(wallet, limit) : `Ask ${vehicle.fleetName} about its renewal.`}
      onPress={() =>
        own ? open('Document', { documentId: limit.id }) : open('Vehicle', { vehicleId })
      }
    />
  );
}
