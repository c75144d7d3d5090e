import type { OverlayConfig } from '../ports/plan';
import { requiredContext } from './requiredContext';

/** What a screen asks for. An empty request is a plain "Place the ghost". */
export type HandOverRequest = Partial<
  Pick<OverlayConfig, 'momentId' | 'targetPackage' | 'next' | 'lockAtOnce'>
>;

/** Any screen may start a hand-over; the flow then asks its own questions and reports failures. */
export const [StartHandOverContext, useStartHandOver] =
  requiredContext<(request: HandOverRequest) => void>('StartHandOverContext');
