import { isLowRating, RATING_TAGS, tagsFor } from '@ride/common/rating.js';
import { flag } from '@ride/common/schemas/fields.js';
import { ratingSchema } from '@ride/common/schemas/rides.js';
import { useWatch } from 'react-hook-form';
import { useToast } from '../../context/feedback';
import { useApiForm } from '../../hooks/forms/forms';
import { useRateRide } from '../../hooks/rides/marks';
import { space } from '../../theme';
import { fareOf } from '../../utils/rides';
import {
  Avatar,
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
import { StarPicker } from './Stars';

const sheetSchema = ratingSchema.shape({ trust: flag('Trust'), block: flag('Block') });

const WORDS = ['Tap a star', 'Bad', 'Poor', 'OK', 'Good', 'Excellent'];

export function RatingSheet({ ride, onClose }) {
  const toast = useToast();
  const name = ride.driver.displayName;
  const form = useApiForm({
    schema: sheetSchema,
    write: useRateRide(ride),
    defaultValues: { rating: 0, tags: [], comment: '', trust: ride.trusted, block: false },
    onDone(rated, { trust }) {
      toast.show({ title: 'Thanks for rating', body: trust && `${name} will lead your offers.` });
      onClose();
    },
  });
  const { rating, tags, trust, block } = useWatch({ control: form.control });
  const set = form.setValue;

  // Whatever no longer suits the stars is dropped, so nothing hidden is sent.
  function setStars(stars) {
    set('rating', stars);
    set(
      'tags',
      tags.filter((tag) => tagsFor(stars).includes(tag)),
    );
    if (isLowRating(stars)) set('trust', ride.trusted && !block);
    else set('block', false);
  }

  function setBlock(on) {
    set('block', on);
    set('trust', ride.trusted && !on);
  }

  const toggleTag = (tag) =>
    set('tags', tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag]);

  return (
    <Sheet
      visible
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
      <Inline gap={space.md}>
        <Avatar name={name} />
        <Stack grow gap={2}>
          <Text variant="row">{name}</Text>
          <Text variant="meta">{`${fareOf(ride)}, paid directly to your driver`}</Text>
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
      {rating > 0 && isLowRating(rating) ? (
        <SwitchRow
          icon="account-cancel-outline"
          title="Don’t show me this driver again"
          value={block}
          onChange={setBlock}
        />
      ) : (
        <SwitchRow
          icon="heart-outline"
          title="Trust this driver"
          subtitle="They will lead your offers."
          value={trust}
          onChange={(on) => set('trust', on)}
        />
      )}
      {rating > 0 && (
        <TextField
          form={form}
          name="comment"
          label="Comment (optional)"
          hint="Only our staff read comments. The driver does not."
        />
      )}
    </Sheet>
  );
}
