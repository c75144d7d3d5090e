import type { Ports } from '../ports';
import { requiredContext } from './requiredContext';

export const [PortsContext, usePorts] = requiredContext<Ports>('PortsContext');
