import { useConfirm, useToast } from '../../context/feedback';
import { useRevokeInvite } from '../../hooks/fleets/fleets';
import { formatContact } from '../../utils/contact';
import { hasLapsed } from '../../utils/fleets';
import { Banner, Button, Sheet } from '../ui';
import { InviteCode, ShareInviteButton } from './InviteCode';

export function InviteSheet({ invite, fleet, now, onClose }) {
  const toast = useToast();
  const confirm = useConfirm();
  const revoke = useRevokeInvite(invite);
  const lapsed = hasLapsed(invite, now);
  const contact = formatContact(invite.contact);

  async function askToRevoke() {
    const agreed = await confirm({
      title: 'Revoke this invite?',
      message: `The code and link for ${contact} will stop working.`,
      icon: 'email-remove-outline',
      confirmLabel: 'Revoke',
      destructive: true,
    });
    if (!agreed) return;
    revoke.run(undefined, () => {
      toast.show({ title: 'Invite revoked' });
      onClose();
    });
  }

  return (
    <Sheet
      visible
      title="Invite"
      onClose={onClose}
      footer={
        <>
          {!lapsed && <ShareInviteButton invite={invite} fleet={fleet} />}
          <Button
            variant="destructive"
            label="Revoke invite"
            write={revoke}
            onPress={askToRevoke}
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
      ) : (
        <InviteCode invite={invite} />
      )}
    </Sheet>
  );
}
