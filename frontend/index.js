import { registerRootComponent } from 'expo';
import { App } from './App';
import { followDevice } from './services/queryClient';

followDevice();
registerRootComponent(App);
