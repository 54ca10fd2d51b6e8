import { registerRootComponent } from 'expo';
import { config } from 'zod';
import { App } from './App';
import './theme/global.css';

// Otherwise Zod tries to compile its checks with eval, which the page's security policy forbids.
config({ jitless: true });

registerRootComponent(App);
