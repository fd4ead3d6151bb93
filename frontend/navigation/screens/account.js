import { AccountScreen } from '../../app/shared/AccountScreen';
import { InboxScreen } from '../../app/shared/InboxScreen';
import { LiveUpdates } from '../../components/shell/LiveUpdates';

export const screens = [
  { name: 'Account', component: AccountScreen, title: 'Account', path: 'account', icon: 'account' },
  { name: 'Inbox', component: InboxScreen, title: 'Inbox', path: 'inbox' },
];

export const overlays = [LiveUpdates];
