import { isActive } from '@ride/common/accounts.js';
import { RATING_TAGS } from '@ride/common/rating.js';
import { useState } from 'react';
import { useUser } from '../../context/session';
import { useStored } from '../../hooks/screen/stored';
import { serverNow } from '../../services/server/clock';
import { endedJustNow } from '../../utils/rides';
import { Button, Card, Inline, Tag, Text } from '../ui';
import { RatingSheet } from './RatingSheet';
import { Stars } from './Stars';

/** The passenger's rating of a completed ride. The sheet opens by itself once, and then on request. */
export function RatingCard({ ride, safety }) {
  const user = useUser();
  const [askedAbout, setAskedAbout, loaded] = useStored('askedToRate', null);
  const [requested, setRequested] = useState(false);
  const due = loaded && !safety.isOpen && askedAbout !== ride.id && endedJustNow(ride, serverNow());

  function close() {
    setRequested(false);
    if (due) setAskedAbout(ride.id);
  }

  if (ride.rating) {
    return (
      <Card>
        <Inline justify="space-between">
          <Text variant="row">Your rating</Text>
          <Stars value={ride.rating} />
        </Inline>
        {ride.ratingTags.length > 0 && (
          <Inline wrap gap={6}>
            {ride.ratingTags.map((tag) => (
              <Tag key={tag} label={RATING_TAGS[tag]} />
            ))}
          </Inline>
        )}
      </Card>
    );
  }
  if (!isActive(user)) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="star-outline"
        label="Rate this ride"
        onPress={() => setRequested(true)}
      />
      <RatingSheet ride={ride} safety={safety} visible={requested || due} onClose={close} />
    </>
  );
}
