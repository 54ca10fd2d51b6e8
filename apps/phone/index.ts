import { registerRootComponent } from 'expo';
import { App } from './App';
import './theme/global.css';

registerRootComponent(App);
