import { useFonts } from 'expo-font';
import { type ReactElement, useState } from 'react';
import { createDeviceStorage } from '../../src/native/storage';
import type { Services } from '../../src/services/services';
import { BaselineApp } from '../baseline/BaselineApp';
import { BASELINE_PATH } from '../baseline/baselineRoute';
import { DevApp } from '../DevApp';
import { createDevEnvironment, type DevEnvironment } from '../standIns';
import { applyLaunchOptions } from './automation';
import { createPreviewServices } from './previewServices';

/** Phones link the icon font natively; a browser has to load it. */
const ICON_FONT = {
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

function createPreviewSetup(): {
  services: Services;
  environment: DevEnvironment;
} {
  const environment = createDevEnvironment(
    createDeviceStorage(),
    createDeviceStorage('dev'),
  );
  applyLaunchOptions(environment);
  const services = createPreviewServices(environment);
  window.thocketDev = { ...environment, services };
  return { services, environment };
}

export function PreviewApp(): ReactElement | null {
  const [setup] = useState(createPreviewSetup);
  const [isIconFontLoaded] = useFonts(ICON_FONT);
  if (!isIconFontLoaded) {
    return null;
  }
  return window.location.pathname === BASELINE_PATH ? (
    <BaselineApp services={setup.services} />
  ) : (
    <DevApp {...setup} />
  );
}
