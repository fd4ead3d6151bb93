import { DRIVER_MODES } from '@ride/common/accounts.js';
import { ProfileHero } from '../../components/account/ProfileHero';
import { Banner, Button, Chip, Row, RowGroup, Screen, Section } from '../../components/ui';
import { useConfirm } from '../../context/feedback';
import { useMode } from '../../context/mode';
import { useSession, useUser } from '../../context/session';
import { refresh } from '../../hooks/server/api';
import { useOpen, useRefreshOnFocus } from '../../hooks/screen/navigation';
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
    modes: ['passenger'],
    rows: [
      { screen: 'SavedPlaces', icon: 'map-marker-outline', title: 'Saved places' },
      { screen: 'Trusted', icon: 'heart-outline', title: 'Trusted drivers' },
      { screen: 'Blocked', icon: 'account-cancel-outline', title: 'Blocked drivers' },
    ],
  },
  {
    title: 'Driving',
    modes: DRIVER_MODES,
    rows: [
      { screen: 'Vehicles', icon: 'car-outline', title: 'Vehicles' },
      { screen: 'Fares', icon: 'cash', title: 'Fares' },
      { screen: 'TrustScore', icon: 'shield-star-outline', title: 'Trust score' },
      { screen: 'MyFleets', icon: 'account-group-outline', title: 'Fleets' },
    ],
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
  const { signOut } = useSession();
  const open = useOpen();
  const confirm = useConfirm();
  useRefreshOnFocus('/me/profile');

  const groups = GROUPS.filter(({ modes }) => !modes || modes.includes(mode));
  const badges = { Identity: <Chip {...IDENTITY_STATES[user.verificationStatus]} /> };

  async function askToSignOut() {
    const agreed = await confirm({
      title: 'Sign out?',
      message:
        'Saved records and drafts are removed from this device. Your account keeps the rest.',
      icon: 'logout',
      confirmLabel: 'Sign out',
      destructive: true,
    });
    if (agreed) signOut();
  }

  return (
    <Screen onRefresh={() => refresh('/me')}>
      {user.status === 'suspended' && (
        <Banner
          tone="bad"
          icon="account-lock"
          title="You can read your records, but not book, drive or invite"
          message={user.suspensionReason}
        />
      )}
      <ProfileHero user={user} mode={mode} />
      {groups.map(({ title, rows }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {rows.map(({ screen, ...row }) => (
              <Row key={screen} {...row} right={badges[screen]} onPress={() => open(screen)} />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Button variant="destructive" icon="logout" label="Sign out" onPress={askToSignOut} />
    </Screen>
  );
}
