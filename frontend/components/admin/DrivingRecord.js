import { MAX_STARS, RATING_TAGS } from '@ride/common/rating.js';
import { useRecordsOf } from '../../hooks/staff/admin';
import { formatDay } from '../../utils/dates';
import { Card, Icon, Inline, Section, StatTile, Tag, Text } from '../ui';
import { PagedSection } from './PagedSection';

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
  const comments = useRecordsOf(account.id, 'comments');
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
      <PagedSection title="Rating comments" query={comments} none={none}>
        {(items) => items.map((comment) => <Comment key={comment.id} {...comment} />)}
      </PagedSection>
    </>
  );
}
