import { DOCUMENT_LABELS } from '@ride/common/documents.js';
import { describeCheck } from '../../utils/checks';
import { formatMoment } from '../../utils/dates';
import { describeDocumentEvent } from '../../utils/documents';
import { IDENTITY_STATES, describeIdentityEvent } from '../../utils/identity';
import { IdentityFacts } from '../identity/IdentityFacts';
import { StoredImages } from '../photos/StoredImages';
import { Avatar, Banner, Card, Chip, Row, RowGroup, Section, Text, Timeline } from '../ui';
import { DocumentFacts } from '../wallet/DocumentFacts';

function PartnerChecks({ checks }) {
  return (
    <Section title="Automatic checks">
      {checks.length ? (
        <>
          <RowGroup>
            {checks.map(describeCheck).map(({ title, chip }) => (
              <Row key={title} title={title} right={<Chip {...chip} />} />
            ))}
          </RowGroup>
          <Text variant="meta">These only advise. Compare the faces yourself.</Text>
        </>
      ) : (
        <Banner
          tone="warning"
          message="There is no result from the automatic checks. Judge by the photos."
        />
      )}
    </Section>
  );
}

const IdentityEvidence = ({ fileKeys, submission, checks }) => (
  <>
    <StoredImages fileKeys={fileKeys} labels={['ID photo', 'Selfie']} />
    {submission.legalName && (
      <Section title="What they typed">
        <IdentityFacts {...submission} />
      </Section>
    )}
    <PartnerChecks checks={checks} />
  </>
);

const DocumentEvidence = ({ fileKeys, document, vehicle, owner }) => (
  <>
    <StoredImages fileKeys={fileKeys} />
    <Section title="What they typed">
      <DocumentFacts document={document} vehicle={vehicle} />
    </Section>
    <Section title="Their identity">
      <RowGroup>
        <Row
          title={owner.legalName ?? 'Not submitted yet'}
          subtitle={owner.legalName && 'The name on the document should match.'}
          right={<Chip {...IDENTITY_STATES[owner.verificationStatus]} />}
        />
      </RowGroup>
    </Section>
  </>
);

export const subjectOf = ({ document }) => DOCUMENT_LABELS[document?.type] ?? 'Identity';

/** Everything that a decision rests on, on one page. */
export function Evidence({ review, onOpenOwner }) {
  const { kind, owner, events, createdAt } = review;
  const isIdentity = kind === 'identity';
  return (
    <>
      <RowGroup>
        <Row
          left={<Avatar name={owner.displayName} />}
          title={`${subjectOf(review)}: ${owner.displayName ?? 'no name given'}`}
          subtitle={`Sent ${formatMoment(createdAt)}`}
          onPress={onOpenOwner}
        />
      </RowGroup>
      {isIdentity ? <IdentityEvidence {...review} /> : <DocumentEvidence {...review} />}
      <Section title="History">
        <Card>
          <Timeline
            items={events.map(isIdentity ? describeIdentityEvent : describeDocumentEvent).reverse()}
          />
        </Card>
      </Section>
    </>
  );
}
