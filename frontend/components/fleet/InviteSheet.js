import { isActive } from '@ride/common/accounts.js';
import { useUser } from '../../context/session';
import { useRevokeInvite } from '../../hooks/fleets/fleets';
import { formatContact } from '../../utils/contact';
import { hasLapsed } from '../../utils/fleets';
import { ConfirmButton } from '../account/ConfirmButton';
import { Banner, Sheet } from '../ui';
import { InviteCode, ShareInviteButton } from './InviteCode';

export function InviteSheet({ invite, fleet, now, onClose }) {
  const revoke = useRevokeInvite(invite);
  const works = isActive(useUser());
  const lapsed = hasLapsed(invite, now);
  const contact = formatContact(invite.contact);
  const question = {
    title: 'Revoke this invite?',
    message: lapsed
      ? 'It leaves the roster.'
      : `The code and link for ${contact} will stop working.`,
    icon: 'email-remove-outline',
    confirmLabel: 'Revoke',
  };

  return (
    <Sheet
      visible
      title="Invite"
      onClose={onClose}
      footer={
        <>
          {!lapsed && works && <ShareInviteButton invite={invite} fleet={fleet} />}
          <ConfirmButton
            label="Revoke invite"
            question={question}
            write={revoke}
            done="Invite revoked"
            onDone={onClose}
          />
        </>
      }
    >
      {lapsed ? (
        <Banner
          tone="warning"
          title="This invite has expired"
          message={`Invite ${contact} again to give them a new code.`}
        />
      ) : works ? (
        <InviteCode invite={invite} />
      ) : (
        <Banner
          tone="warning"
          title="Invites do not work while your account is suspended or closing"
        />
      )}
    </Sheet>
  );
}
