import { DRIVER_MODES } from '@ride/common/accounts.js';
import { inviteCodeSchema } from '@ride/common/schemas/fleets.js';
import { Banner, Screen, SubmitBar, TextField } from '../../components/ui';
import { useToast } from '../../context/feedback';
import { useMode } from '../../context/mode';
import { useUser } from '../../context/session';
import { useJoinFleet } from '../../hooks/fleets/fleets';
import { useApiForm } from '../../hooks/forms/forms';
import { formatContact } from '../../utils/contact';

/** A link fills the code in, but never joins by itself: joining shares records with the fleet. */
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

  return (
    <Screen white footer={<SubmitBar form={form} label="Join fleet" />}>
      <TextField
        form={form}
        name="inviteCode"
        label="Invite code"
        hint={`The code that was sent to ${formatContact(authId)}.`}
        autoFocus={!route.params?.code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <Banner
        tone="neutral"
        icon="eye-outline"
        title="What the fleet will see"
        message="Your name and contact, and the type, status and dates of your documents. Never their photos or numbers. You can leave at any time."
      />
    </Screen>
  );
}
