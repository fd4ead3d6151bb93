import { DAY_MS, INVITE_LIFETIME_MS } from '@ride/common/limits.js';
import { contactSchema } from '@ride/common/schemas/account.js';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { ContactInput } from '../../components/account/ContactInput';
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

function InviteeField({ form }) {
  const typed = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });

  function change(values) {
    for (const [name, value] of Object.entries(values)) form.setValue(name, value);
    form.clearErrors();
  }

  return (
    <ContactInput
      label="Invite by"
      hint="The one that they sign in with."
      value={typed}
      onChange={change}
      error={errors.contact?.message}
      onSubmit={form.submit}
    />
  );
}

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
      <InviteeField form={form} />
    </Screen>
  );
}

export const InviteDriverScreen = (props) => <WithFleet screen={Invitation} {...props} />;
