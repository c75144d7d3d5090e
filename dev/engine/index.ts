import { EngineFacade } from '../../build/engine/engine';
import type { Engine, Host } from './types';

/** A new process's engine, compiled from the same Kotlin as the phone's by `npm run engine`. */
export const createEngine = (host: Host) => new EngineFacade(host) as Engine;
