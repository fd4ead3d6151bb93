import { spellDate } from '@ride/common/calendar.js';
import { DOCUMENT_LABELS } from '@ride/common/documents.js';
import { space } from '../../theme';
import { DOCUMENT_ICONS, DOCUMENT_STATES, hasRenewal } from '../../utils/documents';
import { Banner, Card, IconCircle, Inline, Stack, Text } from '../ui';
import { DocumentStatus } from './DocumentRow';

function adviceOn(document, wallet, events = []) {
  const { state, issueDate } = document;
  const needsRenewal = !hasRenewal(document, wallet);
  const rejection = events.find(({ toStatus }) => toStatus === 'rejected');
  return {
    needs_photos: { message: 'The details are saved. Add the photos to send it for review.' },
    pending: { message: 'A reviewer will check it. We will notify you of the decision.' },
    upcoming: { message: `Approved. It counts from ${spellDate(issueDate)}.` },
    expiring: needsRenewal && {
      message: 'Add the renewal now, so that it is approved before this one ends.',
    },
    expired: needsRenewal && { message: 'This no longer counts. Add its renewal.' },
    rejected: rejection && { title: 'The reviewer’s reason', message: rejection.reason },
  }[state];
}

export function DocumentHeading({ document, wallet, events }) {
  const advice = adviceOn(document, wallet, events);
  return (
    <Card>
      <Inline gap={space.card}>
        <IconCircle name={DOCUMENT_ICONS[document.type]} size={56} />
        <Stack grow gap={0}>
          <Text variant="header" heading>
            {DOCUMENT_LABELS[document.type]}
          </Text>
          <DocumentStatus document={document} />
        </Stack>
      </Inline>
      {advice && <Banner tone={DOCUMENT_STATES[document.state].tone} {...advice} />}
    </Card>
  );
}
