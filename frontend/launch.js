import { followDevice } from './services/queryClient';
// The system can start the location task with no screen open, so it is defined at launch.
import './services/tracking';

followDevice();
