import { DRIVER_MODES } from '@ride/common/accounts.js';
import { inviteCodeSchema } from '@ride/common/schemas/fleets.js';
import { useWatch } from 'react-hook-form';
import { Banner, Row, RowGroup, Screen, SubmitBar, Text, TextField } from '../../components/ui';
import { useToast } from '../../context/feedback';
import { useMode } from '../../context/mode';
import { useUser } from '../../context/session';
import { useInvitePreview, useJoinFleet } from '../../hooks/fleets/fleets';
import { useApiForm } from '../../hooks/forms/forms';
import { formatContact } from '../../utils/contact';

function Inviter({ preview: { data, error, isFetching, refetch } }) {
  if (isFetching) return <Text color="muted">Looking up the invite…</Text>;
  if (error) {
    const isRefusal = error.status < 500 && error.status !== 429;
    return <Banner tone="bad" message={error.message} onPress={isRefusal ? undefined : refetch} />;
  }
  return (
    data && (
      <RowGroup outlined>
        <Row
          icon="account-group-outline"
          tone="ink"
          title={data.fleetName}
          subtitle="invites you to drive with them"
        />
      </RowGroup>
    )
  );
}

/** Joining shares records with the fleet, so it waits until the fleet has been named. */
export function JoinFleetScreen({ navigation, route }) {
  const { authId } = useUser();
  const { mode, modes, setMode } = useMode();
  const toast = useToast();
  const form = useApiForm({
    schema: inviteCodeSchema,
    defaultValues: { inviteCode: route.params?.code ?? '' },
    write: useJoinFleet(),
    onDone({ fleetName }) {
      toast.show({ title: `You joined ${fleetName}` });
      setMode([mode, ...modes, 'driver'].find((name) => DRIVER_MODES.includes(name)));
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'MyFleets' }] });
    },
  });
  const preview = useInvitePreview(useWatch({ control: form.control, name: 'inviteCode' }));
  // A code of the wrong length is not looked up, and sending it says what is wrong.
  const unnamed = preview.isEnabled && !preview.data;

  return (
    <Screen white footer={<SubmitBar form={form} label="Join fleet" disabled={unnamed} />}>
      <TextField
        form={form}
        name="inviteCode"
        label="Invite code"
        hint={`The code that was sent to ${formatContact(authId)}.`}
        autoFocus={!route.params?.code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={unnamed ? undefined : form.submit}
      />
      <Inviter preview={preview} />
      <Banner
        tone="neutral"
        icon="eye-outline"
        title="What the fleet will see"
        message="Your verified name and contact, the type, status and dates of your documents, and which of its cars you are online in. Never your documents’ photos or numbers. You can leave at any time."
      />
    </Screen>
  );
}
