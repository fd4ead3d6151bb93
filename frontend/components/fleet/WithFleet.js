import { isActive, isStaff, isVerified } from '@ride/common/accounts.js';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../context/session';
import { useOwnFleets } from '../../hooks/fleets/fleets';
import { useOpen } from '../../hooks/screen/navigation';
import { useIdentityState } from '../../hooks/wallet/identity';
import { colors, column, space } from '../../theme';
import { isBeingChecked } from '../../utils/identity';
import { EmptyState, QueryState, Screen, Select } from '../ui';

const NEEDS_COLLEAGUE =
  'Nobody can approve their own identity, so a second member of staff must. If there is none, have someone sign in, and make them a reviewer under Users.';

function firstStepFor(user, identityState) {
  if (isVerified(user)) {
    return {
      icon: 'account-group-outline',
      title: 'No fleet yet',
      hint: 'Create one to invite drivers, lend them vehicles and follow their documents.',
      label: 'Create a fleet',
      screen: 'CreateFleet',
    };
  }
  const waiting = isBeingChecked(identityState);
  return {
    icon: 'card-account-details-outline',
    title: waiting ? 'Your identity is being checked' : 'Verify your identity first',
    hint: `You can create a fleet and invite drivers once it is approved.${isStaff(user) ? ` ${NEEDS_COLLEAGUE}` : ''}`,
    label: waiting ? 'See the status' : 'Verify identity',
    screen: 'Identity',
  };
}

function FirstStep() {
  const open = useOpen();
  const user = useUser();
  const { label, screen, ...words } = firstStepFor(user, useIdentityState());
  return (
    <EmptyState {...words} action={isActive(user) && { label, onPress: () => open(screen) }} />
  );
}

/** Draws `screen` with the operator's `fleet`, or else the next step towards having one. */
export function WithFleet({ screen: FleetScreen, ...props }) {
  const { query, fleets, fleet, choose } = useOwnFleets();
  if (!fleet) {
    return (
      <Screen>
        <QueryState query={query}>{() => <FirstStep />}</QueryState>
      </Screen>
    );
  }
  return (
    <View style={styles.page}>
      {fleets.length > 1 && (
        <Select
          label="Fleet"
          options={fleets.map(({ id, name }) => ({ value: id, label: name }))}
          value={fleet.id}
          onChange={choose}
          style={styles.chooser}
        />
      )}
      <FleetScreen key={fleet.id} fleet={fleet} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.canvas },
  chooser: { ...column, padding: space.gutter, paddingBottom: 0 },
});
