import { MAX_STARS, RATING_TAGS } from '@ride/common/rating.js';
import { formatDay } from '../../utils/dates';
import { ChipLine } from '../account/PersonCard';
import { Card, Inline, Row, Section, StatTile, Text } from '../ui';
import { Records } from './Records';

const commentRow = ({ id, rating, tags, comment, completedAt }) => (
  <Row
    key={id}
    prose
    icon="star"
    title={`${rating} of ${MAX_STARS}`}
    subtitle={formatDay(completedAt)}
  >
    <Text>{comment}</Text>
    <ChipLine chips={tags?.map((tag) => ({ label: RATING_TAGS[tag] }))} />
  </Row>
);

/** `own` is for staff who also drive: the server keeps their passengers' comments from them. */
export function DrivingRecord({ account, own }) {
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
      <Records
        userId={account.id}
        kind="comments"
        title="Rating comments"
        none={none}
        renderRow={commentRow}
      />
    </>
  );
}
