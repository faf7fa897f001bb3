import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { startServices } from '../../src/services/startServices';
import { createBrowserPlatform } from './browserPlatform';
import { connectToWorld } from './worldConnection';

const starting = connectToWorld().then((world) => startServices(createBrowserPlatform(world)));

registerRootComponent(() => <App starting={starting} />);
