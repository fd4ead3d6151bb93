import { useOpen } from '../../hooks/screen/navigation';
import { accountName } from '../../utils/accounts';
import { formatMoment } from '../../utils/dates';
import { LAST_DAY, adviceFor, subjectOf } from '../../utils/checks';
import { describeDocumentEvent } from '../../utils/documents';
import { IDENTITY_STATES, describeIdentityEvent } from '../../utils/identity';
import { IdentityFacts } from '../identity/IdentityFacts';
import { Avatar, Banner, Card, Chip, Row, RowGroup, Section, Timeline } from '../ui';
import { DocumentFacts } from '../wallet/DocumentFacts';
import { Columns } from './Columns';
import { Outcome } from './Outcome';
import { PassedChecks } from './PassedChecks';
import { ReviewPhoto } from './ReviewPhoto';
import { Warnings } from './Warnings';

const Advice = ({ review }) =>
  review.open && adviceFor(review).map((advice) => <Banner key={advice.title} {...advice} />);

const History = ({ items }) => (
  <Section title="History">
    <Card>
      <Timeline items={items.reverse()} />
    </Card>
  </Section>
);

function IdentityEvidence({ review }) {
  const { submission, events } = review;
  const earlier = review.earlier?.submission;
  const history = <History items={events.map(describeIdentityEvent)} />;
  // An erased account leaves only its history.
  if (!submission.legalName) return history;
  return (
    <Columns>
      <ReviewPhoto fileKey={submission.idImageKey} label="ID photo" />
      <ReviewPhoto face fileKey={submission.selfieKey} label="Selfie" />
      <>
        <Section title="What they typed">
          <IdentityFacts {...submission} />
          <Advice review={review} />
        </Section>
        {earlier && (
          <Section title="Approved before">
            <IdentityFacts {...earlier} />
          </Section>
        )}
      </>
      <>
        {earlier && <ReviewPhoto face fileKey={earlier.selfieKey} label="Earlier selfie" />}
        {history}
      </>
    </Columns>
  );
}

function DocumentEvidence({ review }) {
  const { fileKeys, document, vehicle, owner, events } = review;
  return (
    <Columns>
      {fileKeys.map((fileKey, index) => (
        <ReviewPhoto key={fileKey} fileKey={fileKey} label={`Photo ${index + 1}`} />
      ))}
      <Section title="What they typed">
        <DocumentFacts document={document} vehicle={vehicle} />
        <RowGroup>
          <Row
            title={owner.legalName ?? 'No legal name'}
            subtitle="Their identity"
            right={<Chip {...IDENTITY_STATES[owner.verificationStatus]} />}
          />
        </RowGroup>
        <Advice review={review} />
        {review.open && document.type === 'insurance' && <Banner {...LAST_DAY} />}
      </Section>
      <History items={events.map(describeDocumentEvent)} />
    </Columns>
  );
}

/** Everything that a decision rests on, on one page, with what is wrong first. */
export function Evidence({ review }) {
  const open = useOpen();
  const { kind, owner, fileKeys, createdAt, openedBy } = review;
  const Details = kind === 'identity' ? IdentityEvidence : DocumentEvidence;
  return (
    <>
      <RowGroup>
        <Row
          left={<Avatar name={accountName(owner)} />}
          title={`${subjectOf(review)}: ${accountName(owner)}`}
          subtitle={`Sent ${formatMoment(createdAt)}`}
          onPress={() => open('User', { userId: owner.id })}
        />
      </RowGroup>
      {openedBy && <Banner icon="account-eye" message={`${openedBy} also has this open.`} />}
      <Outcome review={review} />
      {fileKeys.length > 0 && <Warnings review={review} />}
      <PassedChecks review={review} />
      <Details review={review} />
    </>
  );
}
