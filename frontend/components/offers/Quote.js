// What the confirm sheet and the next best driver's card both show. `booking` is a `useBooking`.
import { fareOf } from '../../utils/rides';
import { Banner, Button } from '../ui';
import { Claim } from './Claim';
import { NoDrivers } from './NoDrivers';
import { OfferCard } from './OfferCard';

/** The driver about to be booked or, once they are taken, the next one. */
export function Quote({ booking: { quote, taken, next } }) {
  const offer = taken ? next : (next ?? quote);
  return (
    <>
      {taken && (
        <Banner
          tone="warning"
          title={`${quote.driver.displayName} is no longer available`}
          message={next && 'This driver can come instead.'}
        />
      )}
      {offer ? (
        <>
          <OfferCard offer={offer} />
          <Claim checks={offer.checks} />
        </>
      ) : (
        <NoDrivers other />
      )}
    </>
  );
}

/** A tap that was meant for one driver and fare never books another: moving on takes its own tap. */
export function BookButton({ booking, label, onPress }) {
  const { taken, next, takeNext, refusal } = booking;
  const moveOn = taken ? `Switch to ${next?.driver.displayName}` : 'Continue at the new fare';
  return (
    <>
      {refusal && !taken && <Banner tone="bad" message={refusal.message} />}
      {next && <Button label={`${moveOn}, ${fareOf(next)}`} onPress={takeNext} />}
      {!next && !taken && <Button label={label} write={booking} onPress={onPress} />}
    </>
  );
}
