import { isLowRating, RATING_TAGS, tagsFor } from '@ride/common/rating.js';
import { ratingSchema } from '@ride/common/schemas/rides.js';
import { useWatch } from 'react-hook-form';
import { useToast } from '../../context/feedback';
import { useApiForm } from '../../hooks/forms/forms';
import { useRateRide, useRideMarks } from '../../hooks/rides/marks';
import { space } from '../../theme';
import { serverNow } from '../../services/server/clock';
import { formatMoment } from '../../utils/dates';
import { endedJustNow, spellPaymentDue } from '../../utils/rides';
import { TrustSwitch } from '../trusted/MarkActions';
import {
  Avatar,
  Banner,
  Button,
  FormError,
  Inline,
  Pill,
  Sheet,
  Stack,
  SubmitButton,
  Text,
  TextField,
} from '../ui';
import { SwitchRow } from '../ui/SwitchRow';
import { SafetyCheck } from './SafetyCheck';
import { StarPicker } from './Stars';

const WORDS = ['Tap a star', 'Bad', 'Poor', 'OK', 'Good', 'Excellent'];

/** Trust and block are saved as they are switched, whether or not a rating follows. */
function Marks({ ride, marks: { set, disabled }, low }) {
  const { driver, trusted, blocked } = ride;
  if (driver.gone) return null;
  if (!low && !blocked)
    return (
      <TrustSwitch value={trusted} disabled={disabled} onChange={(on) => set('trusted', on)} />
    );
  return (
    <>
      {trusted && !blocked && (
        <Banner
          tone="warning"
          icon="heart-remove-outline"
          message={`This rating takes ${driver.displayName} off your trusted drivers.`}
        />
      )}
      <SwitchRow
        icon="account-cancel-outline"
        title="Don’t show me this driver again"
        subtitle={blocked ? 'You have blocked them. They are not told.' : 'They are not told.'}
        value={blocked}
        disabled={disabled}
        onChange={(on) => set('blocked', on)}
      />
    </>
  );
}

/** Stays mounted while closed, so that "Not now" loses nothing. */
export function RatingSheet({ ride, safety, visible, onClose }) {
  const toast = useToast();
  const marks = useRideMarks(ride);
  const name = ride.driver.displayName;
  const form = useApiForm({
    schema: ratingSchema,
    write: useRateRide(ride.id),
    defaultValues: { rating: 0, tags: [], comment: '' },
    onDone() {
      toast.show({ title: 'Thanks for rating' });
      onClose();
    },
  });
  const { rating, tags } = useWatch({ control: form.control });
  const set = form.setValue;

  // Whatever no longer suits the stars is dropped, so nothing hidden is sent.
  function setStars(stars) {
    set('rating', stars);
    set(
      'tags',
      tags.filter((tag) => tagsFor(stars).includes(tag)),
    );
  }

  const toggleTag = (tag) =>
    set('tags', tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag]);

  return (
    <Sheet
      visible={visible}
      title="How was your ride?"
      onClose={onClose}
      footer={
        <>
          <FormError form={form} />
          <Inline align="stretch">
            <Button variant="secondary" label="Not now" onPress={onClose} />
            <SubmitButton grow form={form} label="Submit rating" disabled={!rating} />
          </Inline>
        </>
      }
    >
      {/* The sheet opens by itself, and covers the same question on the screen beneath. */}
      <SafetyCheck safety={safety} />
      <Inline gap={space.md}>
        <Avatar name={name} />
        <Stack grow gap={2}>
          <Text variant="section">
            {endedJustNow(ride, serverNow()) ? spellPaymentDue(ride) : name}
          </Text>
          <Text variant="meta">{formatMoment(ride.createdAt)}</Text>
        </Stack>
      </Inline>
      <Stack gap={2}>
        <StarPicker value={rating} onChange={setStars} />
        <Text variant="row" center color={rating ? 'ink' : 'muted'}>
          {WORDS[rating]}
        </Text>
      </Stack>
      {rating > 0 && (
        <Inline wrap justify="center">
          {tagsFor(rating).map((tag) => (
            <Pill
              key={tag}
              label={RATING_TAGS[tag]}
              selected={tags.includes(tag)}
              onPress={() => toggleTag(tag)}
            />
          ))}
        </Inline>
      )}
      <Marks ride={ride} marks={marks} low={rating > 0 && isLowRating(rating)} />
      {rating > 0 && (
        <TextField
          form={form}
          name="comment"
          label="Comment (optional)"
          multiline
          hint="Only our staff read comments. The driver sees their average and tag totals, so they may be able to work out your rating."
        />
      )}
    </Sheet>
  );
}
