import { greatCircleKm } from '@ride/common/geo.js';
import { noteSchema } from '@ride/common/schemas/rides.js';
import { useState } from 'react';
import { useApiForm } from '../../hooks/forms/forms';
import { useBook, useBookingChoices } from '../../hooks/rides/offers';
import { useRegion } from '../../hooks/account/region';
import { fareOf } from '../../utils/rides';
import { RouteDots } from '../places/RouteDots';
import { Sheet, SubmitBar, Text, TextField } from '../ui';
import { SwitchRow } from '../ui/SwitchRow';
import { OfferCard } from './OfferCard';

/** The fare here never moves by itself: only a refusal that names the new one changes it. */
export function ConfirmSheet({ offer, trip, onBooked, onClose }) {
  const { distance } = useRegion();
  const [quote, setQuote] = useState(offer);
  const [{ requirePin }, choose] = useBookingChoices();
  const book = useBook();

  const attempt = ({ note }) =>
    book.attempt({ quote, ...trip, note, requirePin }).catch((error) => {
      const { code, fareEstimate, currency } = error;
      if (code === 'fare_changed') setQuote({ ...quote, fareEstimate, currency });
      throw error;
    });
  const form = useApiForm({
    schema: noteSchema,
    write: { ...book, attempt },
    defaultValues: { note: '' },
    onDone: onBooked,
  });

  return (
    <Sheet
      visible
      title="Confirm your ride"
      onClose={onClose}
      footer={<SubmitBar form={form} label={`Book for ${fareOf(quote)}`} />}
    >
      <OfferCard offer={quote} />
      <RouteDots trip={trip} lines={2} />
      <Text variant="meta">
        {`${distance(greatCircleKm(trip.pickup, trip.dropoff))} in a straight line. The fare is fixed when you book, and you pay the driver directly.`}
      </Text>
      <TextField
        form={form}
        name="note"
        label="Note for the driver (optional)"
        placeholder="By the main entrance"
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
