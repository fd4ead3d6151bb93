import { DRIVER_MODES, isActive } from '@ride/common/accounts.js';
import { ProfileHero } from '../../components/account/ProfileHero';
import { SignOutButtons } from '../../components/account/SignOutButtons';
import { SupportRow } from '../../components/account/SupportRow';
import { PortraitSwitch } from '../../components/portrait/PortraitChoice';
import { RingSwitch } from '../../components/requests/RingSwitch';
import { Banner, Chip, Row, RowGroup, Screen, Section } from '../../components/ui';
import { useMode } from '../../context/mode';
import { useUser } from '../../context/session';
import { useOpen } from '../../hooks/screen/navigation';
import { useIdentityState } from '../../hooks/wallet/identity';
import { IDENTITY_STATES } from '../../utils/identity';

const GROUPS = [
  {
    title: 'Your record',
    rows: [
      { screen: 'Identity', icon: 'card-account-details-outline', title: 'Identity' },
      { screen: 'Wallet', icon: 'wallet-outline', title: 'Document wallet' },
    ],
  },
  {
    title: 'Riding',
    isFor: (mode) => mode === 'passenger',
    rows: [
      { screen: 'SavedPlaces', icon: 'map-marker-outline', title: 'Saved places' },
      { screen: 'Trusted', icon: 'heart-outline', title: 'Trusted drivers' },
      { screen: 'Blocked', icon: 'account-cancel-outline', title: 'Blocked drivers' },
    ],
  },
  {
    title: 'Driving',
    isFor: (mode) => DRIVER_MODES.includes(mode),
    rows: [
      { screen: 'Vehicles', icon: 'car-outline', title: 'Vehicles' },
      { screen: 'Fares', icon: 'cash', title: 'Fares' },
      { screen: 'TrustScore', icon: 'shield-star-outline', title: 'Trust score' },
      { screen: 'MyFleets', icon: 'account-group-outline', title: 'Fleets' },
      { screen: 'BlockedPassengers', icon: 'account-cancel-outline', title: 'Blocked passengers' },
    ],
    switches: [<PortraitSwitch key="portrait" />, <RingSwitch key="ring" />],
  },
  {
    title: 'Settings',
    rows: [
      { screen: 'Profile', icon: 'account-edit-outline', title: 'Profile' },
      { screen: 'NotificationChoices', icon: 'bell-outline', title: 'Notifications' },
      { screen: 'Privacy', icon: 'lock-outline', title: 'Privacy' },
      { screen: 'MyData', icon: 'database-outline', title: 'Your data' },
    ],
  },
];

export function AccountScreen() {
  const user = useUser();
  const { mode } = useMode();
  const open = useOpen();
  const groups = GROUPS.filter(({ isFor }) => !isFor || isFor(mode));
  const badges = { Identity: <Chip {...IDENTITY_STATES[useIdentityState()]} /> };

  return (
    <Screen>
      {user.status === 'suspended' && (
        <Banner
          tone="bad"
          icon="account-lock"
          title="You can read your records, but not book, drive or invite"
          message={user.suspensionReason}
        />
      )}
      {!isActive(user) && <SupportRow />}
      <ProfileHero user={user} mode={mode} />
      {groups.map(({ title, rows, switches }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {rows.map(({ screen, ...row }) => (
              <Row key={screen} {...row} right={badges[screen]} onPress={() => open(screen)} />
            ))}
            {switches}
          </RowGroup>
        </Section>
      ))}
      {isActive(user) && <SupportRow />}
      <SignOutButtons />
    </Screen>
  );
}
