import { firstNameOf, isActive } from '@ride/common/accounts.js';
import { describeBar } from '@ride/common/wallet.js';
import { useState } from 'react';
import { useUser } from '../../context/session';
import { useDrivenVehicle, useDriverSummary, useSetOnline } from '../../hooks/rides/driving';
import { useOpen } from '../../hooks/screen/navigation';
import { canOpenLocationSettings, openLocationSettings } from '../../services/location/location';
import { space } from '../../theme';
import { spellEarnings } from '../../utils/rides';
import { Banner, Button, Card, Inline, Stack, StatTile, Text } from '../ui';
import { SwitchRow } from '../ui/SwitchRow';
import { Checklist } from './Checklist';

function Today({ currency }) {
  const open = useOpen();
  const summary = useDriverSummary().data;
  return (
    <Inline>
      <StatTile
        value={summary?.today.rides ?? '–'}
        label="Rides today"
        onPress={() => open('Rides')}
      />
      <StatTile
        value={summary ? spellEarnings(summary.today, currency) : '–'}
        label="Earned today"
        onPress={() => open('Rides')}
      />
      <StatTile
        value={summary?.trustScore ?? '–'}
        label="Trust score"
        onPress={() => open('TrustScore')}
      />
    </Inline>
  );
}

function FleetBar({ bar }) {
  const open = useOpen();
  return (
    <Banner
      tone="bad"
      icon="account-lock"
      title={describeBar(bar)}
      message={bar.reason}
      onPress={() => open('MyFleets')}
    />
  );
}

/**
 * The switch for a driver who may go online, and the checklist for one who may not yet.
 * `status` is the switch's icon, tone and words.
 */
export function OnlineCard({ offer, status }) {
  const open = useOpen();
  const user = useUser();
  const vehicle = useDrivenVehicle();
  const setOnline = useSetOnline();
  const [refusal, setRefusal] = useState(null);
  const eligible = offer.eligible && isActive(user);
  // A refusal is hidden once the switch has moved anyway, or the item that it named has been met.
  const isStillTrue =
    offer.online !== setOnline.input?.online &&
    !offer.checklist.some(({ item, met }) => met && item === refusal?.item);

  function switchTo(online) {
    setRefusal(null);
    if (online && eligible && !offer.farePerKm) return open('Fares');
    setOnline
      .attempt({ online, eligible, vehicleId: offer.cover.vehicleId ?? undefined })
      .catch(setRefusal);
  }

  const remedies = {
    no_location: canOpenLocationSettings ? openLocationSettings : undefined,
    plate_in_use: () => open('Vehicles'),
  };
  const refusalBanner = refusal && isStillTrue && (
    <Banner tone="bad" message={refusal.message} onPress={remedies[refusal.code]} />
  );

  return (
    <Card large>
      <Stack gap={space.xs}>
        <Text
          variant="hero"
          heading
        >{`Hello, ${user.displayName ? firstNameOf(user) : 'driver'}`}</Text>
        {!offer.eligible && (
          <Text color="muted">{`To take rides${vehicle ? ` in ${vehicle.plate}` : ''}, you need all of these.`}</Text>
        )}
      </Stack>
      {offer.barredBy && <FleetBar bar={offer.barredBy} />}
      {eligible ? (
        <>
          <SwitchRow
            label="Online"
            {...status}
            {...(setOnline.pending && { subtitle: 'One moment…' })}
            value={offer.online}
            disabled={setOnline.disabled}
            onChange={switchTo}
          />
          {refusalBanner}
          <Today currency={offer.currency} />
        </>
      ) : (
        <>
          <Checklist offer={offer} />
          {refusalBanner}
          <Button label="Go online" write={setOnline} onPress={() => switchTo(true)} />
        </>
      )}
    </Card>
  );
}
