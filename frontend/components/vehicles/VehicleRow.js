import { spellDate } from '@ride/common/calendar.js';
import { DOCUMENT_TYPES } from '@ride/common/documents.js';
import { coverIn, describeBar } from '@ride/common/wallet.js';
import { describeCar } from '../../utils/rides';
import { isOwn, summariseCover } from '../../utils/wallet';
import { ChipLine } from '../account/PersonCard';
import { Row } from '../ui';

const BARRED = { label: 'Not available', icon: 'car-off', tone: 'bad' };

function verdictOn(wallet, vehicle) {
  if (vehicle.barredBy) return { chip: BARRED, lines: [`${describeBar(vehicle.barredBy)}.`] };
  const cover = coverIn(wallet, vehicle);
  const { shortfalls, ...chip } = summariseCover(wallet, cover);
  if (shortfalls.length) return { chip, lines: shortfalls.map(({ sentence }) => sentence) };
  const { type, expiryDate } = cover.limit;
  return {
    chip: { ...chip, label: 'Covered' },
    lines: [`${DOCUMENT_TYPES[type].label} until ${spellDate(expiryDate)}`],
  };
}

/** A vehicle, with whether the wallet covers it and what is missing. Takes a Row's props. */
export function VehicleRow({ wallet, vehicle, ...row }) {
  const { plate, fleetName, holder } = vehicle;
  const { chip, lines } = verdictOn(wallet, vehicle);
  const whose = isOwn(wallet, vehicle) ? plate : `${plate} · ${fleetName}`;
  const online = holder && {
    label: `${holder.name} is online`,
    icon: 'access-point',
    tone: 'waiting',
  };
  return (
    <Row
      icon="car-side"
      title={describeCar(vehicle)}
      subtitle={[whose, ...lines].join('\n')}
      {...row}
    >
      <ChipLine chips={[chip, online]} />
    </Row>
  );
}
