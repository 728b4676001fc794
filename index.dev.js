import { registerRootComponent } from 'expo';
import { PhoneDevApp } from './dev/PhoneDevApp';

registerRootComponent(PhoneDevApp);
