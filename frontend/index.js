import { registerRootComponent } from 'expo';
import { App } from './App';
// In a browser, this starts the download of the signed-in app for someone who will need it.
import './navigation/laterCode';
import { followDevice } from './services/queryClient';
// The system can start the location task with no screen open, so it is defined at launch.
import './services/tracking';

followDevice();
registerRootComponent(App);
