// The parts of a `useBooking`.
import { fareOf } from '../../utils/rides';
import { Banner, Button } from '../ui';
import { Claim } from './Claim';
import { NoDrivers } from './NoDrivers';
import { OfferCard } from './OfferCard';

/** The driver about to be booked or, once they are taken, the next one. */
export function Quote({ booking: { quote, taken, next } }) {
  const offer = taken ? next : quote;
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

/** Another driver is never booked by the tap that was meant for the last: it takes a second. */
export function BookButton({ booking, label, onPress }) {
  const { quote, taken, next, takeNext, refusal } = booking;
  if (taken) {
    return (
      next && (
        <Button
          label={`Switch to ${next.driver.displayName}, ${fareOf(next)}`}
          onPress={takeNext}
        />
      )
    );
  }
  return (
    <>
      {refusal && <Banner tone="bad" message={refusal.message} />}
      <Button label={label} meaning={quote.id} write={booking} onPress={onPress} />
    </>
  );
}
