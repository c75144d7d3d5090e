import type { OverlayConfig } from '../ports/plan';
import type { LockStatus } from '../ports/touchLock';
import { requiredContext } from './requiredContext';

/** What a screen asks for. An empty request is a plain "Place the ghost". */
export type HandOverRequest = Partial<
  Pick<OverlayConfig, 'momentId' | 'targetPackage' | 'next' | 'lockAtOnce' | 'practice'>
>;

/** Any screen may start a hand-over; the flow then asks its own questions and reports failures. */
export const [StartHandOverContext, useStartHandOver] =
  requiredContext<(request: HandOverRequest) => void>('StartHandOverContext');

/** The engine's latest word on the ghost. It is `sleepy` in a timer's last two minutes. */
export const [LockStatusContext, useLockStatus] = requiredContext<LockStatus & { sleepy: boolean }>(
  'LockStatusContext',
);

export type HandOverSheet = 'child' | 'quota';

/** Opens one of the flow's sheets with no hand-over behind it. */
export const [OpenSheetContext, useOpenHandOverSheet] =
  requiredContext<(sheet: HandOverSheet) => void>('OpenSheetContext');
