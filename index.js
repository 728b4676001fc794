import { registerRootComponent } from 'expo';
import { registerBackgroundTasks } from './src/native/backgroundTasks';
import { ReleaseApp } from './src/ReleaseApp';

registerBackgroundTasks();
registerRootComponent(ReleaseApp);
