import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { RuntimeContext } from '../../hooks/useRuntime';
import { createRuntime } from '../../runtime/createRuntime';
import { startRuntime } from '../../runtime/startRuntime';
import type { Services } from '../../services/services';

interface RuntimeProviderProps {
  services: Services;
  children: ReactNode;
}

export function RuntimeProvider({
  services,
  children,
}: RuntimeProviderProps): ReactElement {
  const [runtime] = useState(() => createRuntime(services));
  useEffect(() => startRuntime(runtime), [runtime]);
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}
