import { AuditScreen } from '../../app/staff/AuditScreen';
import { DeletionsScreen } from '../../app/staff/DeletionsScreen';
import { UserScreen } from '../../app/staff/UserScreen';
import { UsersScreen } from '../../app/staff/UsersScreen';

export const screens = [
  { name: 'Users', component: UsersScreen, title: 'Users', path: 'users', icon: 'account-search' },
  { name: 'User', component: UserScreen, title: 'User', path: 'users/:userId' },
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
