import { greatCircleKm, travelMinutes } from '@ride/common/geo.js';
import { LONG_TRIP_KM } from '@ride/common/limits.js';
import { noteSchema } from '@ride/common/schemas/rides.js';
import { useConfirm } from '../../context/feedback';
import { useRegion } from '../../hooks/account/region';
import { useApiForm } from '../../hooks/forms/forms';
import { useBooking } from '../../hooks/rides/booking';
import { useBookingChoices } from '../../hooks/rides/offers';
import { fareOf, spellMinutes } from '../../utils/rides';
import { RouteDots } from '../places/RouteDots';
import { Sheet, Text, TextField } from '../ui';
import { SwitchRow } from '../ui/SwitchRow';
import { BookButton, Quote } from './Quote';

/** The last look before booking `first`. `onNote` is told what is typed, so that it outlasts the sheet. */
export function ConfirmSheet({ first, offers, trip, note, onNote, onBooked, onClose }) {
  const confirm = useConfirm();
  const { distance } = useRegion();
  const [{ requirePin }, choose] = useBookingChoices();
  const booking = useBooking({ first, offers, onBooked });
  const km = greatCircleKm(trip.pickup, trip.dropoff);
  const fare = fareOf(booking.quote);

  const meansTheDistance = () =>
    km <= LONG_TRIP_KM ||
    confirm({
      title: `Travel ${distance(km)}?`,
      message: `${trip.dropoff.addressText} is a long way from the pickup. The fare is ${fare}.`,
      icon: 'map-marker-distance',
      confirmLabel: 'Yes, book',
      cancelLabel: 'Go back',
    });

  const form = useApiForm({
    schema: noteSchema,
    write: {
      disabled: booking.disabled,
      attempt: async (typed) =>
        (await meansTheDistance()) && booking.attempt({ ...trip, ...typed, requirePin }),
    },
    defaultValues: { note },
  });

  return (
    <Sheet
      visible
      title="Confirm your ride"
      onClose={onClose}
      footer={<BookButton booking={booking} label={`Book for ${fare}`} onPress={form.submit} />}
    >
      <Quote booking={booking} />
      <RouteDots trip={trip} lines={2} />
      <Text variant="meta">
        {`${distance(km)} in a straight line, about ${spellMinutes(travelMinutes(km))}. The fare is fixed when you book, and you pay the driver directly.`}
      </Text>
      <TextField
        form={form}
        name="note"
        label="Note for the driver (optional)"
        placeholder="By the main entrance"
        onChanged={onNote}
      />
      <SwitchRow
        icon="lock-outline"
        title="Start PIN"
        subtitle="The ride starts only when you tell the driver your PIN."
        value={requirePin}
        onChange={(on) => choose({ requirePin: on })}
      />
    </Sheet>
  );
}
