import {
  currencySymbol,
  estimateFare,
  formatMoney,
  ratePerKm,
  ratePerUnit,
} from '@ride/common/fare.js';
import { KM_PER_MILE, ROAD_FACTOR } from '@ride/common/geo.js';
import { faresSchema } from '@ride/common/schemas/driving.js';
import { useWatch } from 'react-hook-form';
import {
  Inline,
  QueryState,
  Screen,
  Section,
  StatTile,
  SubmitBar,
  Text,
  TextField,
} from '../../components/ui';
import { useChangeOffer, useMyOffer } from '../../hooks/rides/driving';
import { useRegion } from '../../hooks/account/region';
import { completing, useScreenForm } from '../../hooks/forms/saving';

const EXAMPLE_DISTANCES = [2, 5, 15];
const UNIT_NAMES = { mi: 'mile', km: 'km' };

const toRates = ({ baseFare, rate }, units) => ({ baseFare, farePerKm: ratePerKm(rate, units) });

function Examples({ form }) {
  const { units, currency } = useRegion();
  const typed = useWatch({ control: form.control });
  const rates = faresSchema.isValidSync(typed) && toRates(faresSchema.cast(typed), units);
  const fareFor = (distance) =>
    formatMoney(estimateFare(rates, units === 'mi' ? distance * KM_PER_MILE : distance), currency);
  return (
    <Section title="Example fares">
      <Inline aria-live="polite">
        {EXAMPLE_DISTANCES.map((distance) => (
          <StatTile
            key={distance}
            value={rates ? fareFor(distance) : '–'}
            label={`${distance} ${units} trip`}
          />
        ))}
      </Inline>
      <Text color="muted">
        {`Your base fare, plus your rate on the straight-line distance × ${ROAD_FACTOR} to allow for roads. Passengers pay you directly, and a booked fare never changes.`}
      </Text>
    </Section>
  );
}

function FaresForm({ offer }) {
  const { units, currency } = useRegion();
  const change = useChangeOffer();
  const form = useScreenForm({
    schema: faresSchema,
    write: completing(change, (fares) => ({ online: offer.online, ...toRates(fares, units) })),
    defaultValues: {
      baseFare: offer.baseFare ?? '',
      rate: offer.farePerKm ? ratePerUnit(offer.farePerKm, units) : '',
    },
  });
  const amount = { form, inputMode: 'decimal', prefix: currencySymbol(currency) };
  return (
    <Screen white footer={<SubmitBar form={form} label="Save fares" />}>
      <TextField {...amount} name="baseFare" label="Base fare" placeholder="2.50" />
      <TextField
        {...amount}
        name="rate"
        label={`Rate per ${UNIT_NAMES[units]}`}
        placeholder="1.50"
      />
      <Examples form={form} />
    </Screen>
  );
}

export const FaresScreen = () => (
  <QueryState query={useMyOffer()}>
    {(offer) => <FaresForm key={offer.currency} offer={offer} />}
  </QueryState>
);
