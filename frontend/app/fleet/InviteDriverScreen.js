import { DAY_MS, INVITE_LIFETIME_MS } from '@ride/common/limits.js';
import { contactSchema } from '@ride/common/schemas/account.js';
import { useState } from 'react';
import { ContactField } from '../../components/account/ContactField';
import { InviteCode, ShareInviteButton } from '../../components/fleet/InviteCode';
import { WithFleet } from '../../components/fleet/WithFleet';
import { Banner, Button, Screen, SubmitBar, Text } from '../../components/ui';
import { useUser } from '../../context/session';
import { useInviteDriver } from '../../hooks/fleets/fleets';
import { useApiForm } from '../../hooks/forms/forms';

const SENT = {
  tone: 'good',
  title: 'Invite sent',
  message: 'You can also share the link yourself.',
};
const notSent = ({ notSentReason }) => ({
  tone: 'warning',
  title: 'Share this invite yourself',
  message: `${notSentReason} The code and link still work.`,
});

function Invitation({ fleet, navigation }) {
  const { countryCode } = useUser();
  const [invite, setInvite] = useState();
  const form = useApiForm({
    schema: contactSchema,
    defaultValues: { contact: '', countryCode },
    write: useInviteDriver(fleet.id),
    onDone: setInvite,
  });

  if (invite) {
    return (
      <Screen
        white
        footer={
          <>
            <ShareInviteButton invite={invite} fleet={fleet} />
            <Button variant="secondary" label="Done" onPress={navigation.goBack} />
          </>
        }
      >
        <Banner {...(invite.sent ? SENT : notSent(invite))} />
        <InviteCode invite={invite} />
      </Screen>
    );
  }
  return (
    <Screen white footer={<SubmitBar form={form} label="Send invite" />}>
      <Text>
        {`We send the driver a code to join ${fleet.name}. It works once, for ${INVITE_LIFETIME_MS / DAY_MS} days.`}
      </Text>
      <ContactField form={form} label="Invite by" hint="The one that they sign in with." />
    </Screen>
  );
}

export const InviteDriverScreen = (props) => <WithFleet screen={Invitation} {...props} />;
