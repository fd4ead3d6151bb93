import { OFFER_RADIUS_KM, OFFERS_COMPARED } from '@ride/common/limits.js';
import { useRegion } from '../../hooks/account/region';
import { space } from '../../theme';
import { spellPassed } from '../../utils/claim';
import { Stack, Text } from '../ui';
import { OfferCard } from './OfferCard';

/** The drivers to choose from, with notes on their `order` and on what was checked. */
export function OfferList({ offers, order, selected, onSelect }) {
  const { distance } = useRegion();
  const [leader] = offers;
  const smallPrint = [
    `Checked and current for every driver and car here: ${spellPassed(leader.checks)}.`,
    order !== 'nearest' &&
      `Compares the drivers within ${distance(OFFER_RADIUS_KM)}, up to the nearest ${OFFERS_COMPARED}.`,
    'Arrival times are estimates.',
  ];
  return (
    <>
      {leader.trusted && offers.length > 1 && (
        <Text variant="meta">Drivers you trust come first.</Text>
      )}
      <Stack role="radiogroup" aria-label="Drivers" gap={space.sm}>
        {offers.map((offer) => (
          <OfferCard
            key={offer.id}
            offer={offer}
            selected={offer === selected}
            onPress={() => onSelect(offer.id)}
          />
        ))}
      </Stack>
      <Text variant="meta" center>
        {smallPrint.filter(Boolean).join(' ')}
      </Text>
    </>
  );
}
