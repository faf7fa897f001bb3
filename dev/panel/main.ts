import { registerRootComponent } from 'expo';
import { Panel } from './Panel';

registerRootComponent(Panel);
