import { type ReactElement, useState } from 'react';
import { createDeviceServices } from '../src/native/deviceServices';
import { createDeviceStorage } from '../src/native/storage';
import type { Services } from '../src/services/services';
import { DevApp } from './DevApp';
import { createSwitchablePhotos } from './fakes/photos';
import { createDevEnvironment, type DevEnvironment } from './standIns';

function createPhoneSetup(): {
  services: Services;
  environment: DevEnvironment;
} {
  const deviceServices = createDeviceServices();
  const environment = createDevEnvironment(
    deviceServices.storage,
    createDeviceStorage('dev'),
  );
  return {
    environment,
    services: {
      ...deviceServices,
      ...environment.standIns,
      photos: createSwitchablePhotos(
        deviceServices.photos,
        environment.switches,
      ),
    },
  };
}

export function PhoneDevApp(): ReactElement {
  const [setup] = useState(createPhoneSetup);
  return <DevApp {...setup} />;
}
