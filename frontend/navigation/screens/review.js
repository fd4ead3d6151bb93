import { QueueScreen } from '../../app/staff/QueueScreen';
import { ReportScreen } from '../../app/staff/ReportScreen';
import { ReportsScreen } from '../../app/staff/ReportsScreen';
import { ReviewScreen } from '../../app/staff/ReviewScreen';

export const screens = [
  {
    name: 'Queue',
    component: QueueScreen,
    title: 'Queue',
    path: 'reviews',
    icon: 'clipboard-check',
  },
  { name: 'Reports', component: ReportsScreen, title: 'Reports', path: 'reports', icon: 'flag' },
  {
    name: 'UserReports',
    component: ReportsScreen,
    title: 'Reports',
    path: 'users/:userId/reports',
  },
  { name: 'Report', component: ReportScreen, title: 'Report', path: 'reports/:reportId' },
  { name: 'Review', component: ReviewScreen, title: 'Review', path: 'reviews/:reviewId' },
];
