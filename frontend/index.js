import { registerRootComponent } from 'expo';
import { App } from './App';
import './launch';

registerRootComponent(App);
