import { QueueScreen } from '../../app/staff/QueueScreen';
import { ReviewScreen } from '../../app/staff/ReviewScreen';

export const screens = [
  {
    name: 'Queue',
    component: QueueScreen,
    title: 'Review queue',
    tabLabel: 'Queue',
    path: 'reviews',
    icon: 'clipboard-check',
  },
  { name: 'Review', component: ReviewScreen, title: 'Review', path: 'reviews/:reviewId' },
];
