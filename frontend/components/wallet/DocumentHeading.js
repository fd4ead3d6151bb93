import { spellDate } from '@ride/common/calendar.js';
import { DOCUMENT_TYPES } from '@ride/common/documents.js';
import { isUnused, outlookOf } from '@ride/common/wallet.js';
import { DOCUMENT_STATES } from '../../utils/documents';
import { adviseOnRenewal } from '../../utils/wallet';
import { Masthead } from '../account/Masthead';
import { Banner, Card } from '../ui';
import { DocumentStatus } from './DocumentRow';

const UNUSED = {
  tone: 'neutral',
  message: 'You no longer have this vehicle, so this counts for nothing and sends no reminders.',
};

function adviceOn(document, wallet) {
  const { state, issueDate, refusalReason } = document;
  const { superseded, renewal } = outlookOf(wallet, document);
  if (state !== 'archived' && !refusalReason && isUnused(wallet, document)) return UNUSED;
  if (['valid', 'expiring'].includes(state)) {
    const message = adviseOnRenewal(wallet, document);
    return message ? { tone: 'warning', message } : null;
  }
  return {
    needs_photos: { message: 'The details are saved. Add the photos to send it for review.' },
    pending: { message: 'A reviewer will check it. We will notify you of the decision.' },
    not_started: { message: `Approved. It counts from ${spellDate(issueDate)}.` },
    expired: !(superseded || renewal) && {
      message: 'This no longer counts. Add its renewal.',
    },
    rejected: refusalReason && { title: 'The reviewer’s reason', message: refusalReason },
    revoked: refusalReason && { title: 'Why its approval was revoked', message: refusalReason },
  }[state];
}

export function DocumentHeading({ document, wallet }) {
  const { icon, label } = DOCUMENT_TYPES[document.type];
  const advice = adviceOn(document, wallet);
  return (
    <Card>
      <Masthead icon={icon} title={label}>
        <DocumentStatus document={document} />
      </Masthead>
      {advice && <Banner tone={DOCUMENT_STATES[document.state].tone} {...advice} />}
    </Card>
  );
}
