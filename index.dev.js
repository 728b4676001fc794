import { registerRootComponent } from 'expo';
import { PhoneDevApp } from './dev/PhoneDevApp';
import { registerBackgroundTasks } from './src/native/backgroundTasks';

registerBackgroundTasks();
registerRootComponent(PhoneDevApp);
