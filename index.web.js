import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { PreviewApp } from './dev/preview/PreviewApp';

registerRootComponent(PreviewApp);
