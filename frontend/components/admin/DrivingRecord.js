import { MAX_STARS, RATING_TAGS } from '@ride/common/rating.js';
import { useRatingComments } from '../../hooks/staff/admin';
import { formatDay } from '../../utils/dates';
import { Button, Card, Icon, Inline, QueryState, Section, StatTile, Tag, Text } from '../ui';

function Comment({ rating, tags, comment, completedAt }) {
  return (
    <Card>
      <Inline justify="space-between">
        <Inline gap={4}>
          <Icon name="star" size={18} color="star" />
          <Text variant="row">{`${rating} of ${MAX_STARS}`}</Text>
        </Inline>
        <Text variant="meta">{formatDay(completedAt)}</Text>
      </Inline>
      <Text>{comment}</Text>
      {tags?.length > 0 && (
        <Inline wrap>
          {tags.map((tag) => (
            <Tag key={tag} label={RATING_TAGS[tag]} />
          ))}
        </Inline>
      )}
    </Card>
  );
}

/** `own` is for staff who also drive: the server keeps their passengers' comments from them. */
export function DrivingRecord({ account, own }) {
  const comments = useRatingComments(account.id);
  const none = own ? 'You cannot read the comments about you.' : 'No passenger has left a comment.';
  return (
    <>
      <Section title="As a driver">
        <Card>
          <Inline>
            <StatTile value={account.trustScore} label="Trust score" />
            <StatTile value={account.ridesCompleted} label="Rides" />
            <StatTile value={account.ratingAverage?.toFixed(1) ?? 'None'} label="Rating" />
          </Inline>
        </Card>
      </Section>
      <Section title="Rating comments">
        <QueryState query={comments}>
          {() =>
            comments.items.length ? (
              comments.items.map((comment) => <Comment key={comment.id} {...comment} />)
            ) : (
              <Card>
                <Text color="muted">{none}</Text>
              </Card>
            )
          }
        </QueryState>
        {comments.hasNextPage && (
          <Button
            variant="plain"
            label="Show more"
            loading={comments.isFetchingNextPage}
            onPress={comments.fetchNextPage}
          />
        )}
      </Section>
    </>
  );
}
