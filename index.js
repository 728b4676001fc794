import { registerRootComponent } from 'expo';
import { ReleaseApp } from './src/ReleaseApp';

registerRootComponent(ReleaseApp);
