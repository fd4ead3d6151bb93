import { MyDataScreen } from '../../app/shared/MyDataScreen';
import { NotificationChoicesScreen } from '../../app/shared/NotificationChoicesScreen';
import { PrivacyScreen } from '../../app/shared/PrivacyScreen';
import { ProfileScreen } from '../../app/shared/ProfileScreen';

export const screens = [
  { name: 'Profile', component: ProfileScreen, title: 'Profile', path: 'settings/profile' },
  {
    name: 'NotificationChoices',
    component: NotificationChoicesScreen,
    title: 'Notifications',
    path: 'settings/notifications',
  },
  { name: 'Privacy', component: PrivacyScreen, title: 'Privacy', path: 'settings/privacy' },
  { name: 'MyData', component: MyDataScreen, title: 'Your data', path: 'settings/data' },
];
