import { type ReactElement, useState } from 'react';
import { App } from './App';
import { createDeviceServices } from './native/deviceServices';

export function ReleaseApp(): ReactElement {
  const [services] = useState(createDeviceServices);
  return <App services={services} />;
}
