import { handleForegroundPushes } from './services/alerts/push';
import { followDevice } from './services/server/queryClient';
// The system can start the location task with no screen open, so it is defined at launch.
import './services/location/tracking';

followDevice();
handleForegroundPushes();
