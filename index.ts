import { registerRootComponent } from 'expo';
import { AppRegistry } from 'react-native';

import { syncTaskName } from './modules/touch-lock';
import { phonePorts } from './phone';
import { createApp } from './src/app/createApp';

const { Root, syncInBackground } = createApp(phonePorts);

registerRootComponent(Root);
AppRegistry.registerHeadlessTask(syncTaskName, () => syncInBackground);
