import { AuditScreen } from '../../app/staff/AuditScreen';
import { DeletionsScreen } from '../../app/staff/DeletionsScreen';
import { PlatesScreen } from '../../app/staff/PlatesScreen';
import { RideRecordsScreen } from '../../app/staff/RideRecordsScreen';
import { UserRidesScreen } from '../../app/staff/UserRidesScreen';
import { UserScreen } from '../../app/staff/UserScreen';
import { UsersScreen } from '../../app/staff/UsersScreen';

export const screens = [
  { name: 'Users', component: UsersScreen, title: 'Users', path: 'users', icon: 'account-search' },
  { name: 'User', component: UserScreen, title: 'User', path: 'users/:userId' },
  { name: 'UserRides', component: UserRidesScreen, title: 'Rides', path: 'users/:userId/rides' },
  { name: 'Plates', component: PlatesScreen, title: 'Find a plate', path: 'plates' },
  { name: 'RideRecords', component: RideRecordsScreen, title: 'Ride records', path: 'records' },
  {
    name: 'Deletions',
    component: DeletionsScreen,
    title: 'Deletions',
    path: 'deletions',
    icon: 'delete-clock',
  },
  {
    name: 'Audit',
    component: AuditScreen,
    title: 'Audit log',
    tabLabel: 'Audit',
    path: 'audit',
    icon: 'text-box-search',
  },
];
