import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import type { WidgetService } from '../services/widgets';
import {
  type AndroidWidgets,
  createAndroidWidgets,
} from '../widgets/androidWidgets';
import { deviceClock } from './clock';
import { publishIosWidgetSnapshot } from './iosWidgets';
import { createDeviceStorage } from './storage';

/** The snapshot has its own storage, so a widget task never opens or migrates the app's database. */
function openAndroidWidgets(): AndroidWidgets {
  return createAndroidWidgets(createDeviceStorage('widgets'), deviceClock);
}

export function createDeviceWidgets(): WidgetService {
  return Platform.OS === 'ios'
    ? { publishSnapshot: publishIosWidgetSnapshot }
    : openAndroidWidgets();
}

export function registerWidgetTask(): void {
  registerWidgetTaskHandler(task => openAndroidWidgets().handleTask(task));
}
