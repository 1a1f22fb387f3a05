import type { AppPorts } from '../services/ports/AppPorts';
import { createRequiredContext } from '../utils/createRequiredContext';

export const [PortsProvider, usePorts] = createRequiredContext<AppPorts>('PortsContext');
