import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createDeviceServices } from './src/services/device';
import { startRuntime } from './src/startRuntime';

// Outside any component, since a notification can wake the app without a screen.
const runtime = startRuntime(createDeviceServices());

const Root = () => <App runtime={runtime} />;

AppRegistry.registerComponent(name, () => Root);
