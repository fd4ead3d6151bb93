import { isAdmin, isStaff } from '@ride/common/accounts.js';

const DRIVER_TABS = ['Drive', 'Rides', 'Wallet', 'Account'];
const ADMIN_TABS = ['Users', 'Audit'];

export const MODE_DETAILS = {
  passenger: {
    label: 'Passenger',
    hint: 'Book rides with verified drivers',
    icon: 'seat-passenger',
    tabs: ['Home', 'Rides', 'Trusted', 'Account'],
  },
  driver: {
    label: 'Driver',
    hint: 'Keep your documents current and offer rides',
    icon: 'steering',
    tabs: DRIVER_TABS,
  },
  owner_driver: {
    label: 'Owner-driver',
    hint: 'Drive your own vehicles and keep their papers',
    icon: 'car-key',
    tabs: DRIVER_TABS,
  },
  fleet_operator: {
    label: 'Fleet operator',
    short: 'Fleet',
    hint: 'Invite drivers and follow their compliance',
    icon: 'account-group',
    tabs: ['Roster', 'Compliance', 'FleetVehicles', 'Account'],
  },
  staff: {
    label: 'Staff',
    hint: 'Review identities and documents',
    icon: 'shield-account',
    tabs: ['Queue', 'Reports', 'Users', 'Deletions', 'Audit', 'Account'],
  },
};

/** The modes open to a user. The first is where they start. */
export const modesOf = (user) => (isStaff(user) ? ['staff', ...user.modes] : user.modes);

export const tabsOf = (mode, user) =>
  MODE_DETAILS[mode].tabs.filter((name) => isAdmin(user) || !ADMIN_TABS.includes(name));
