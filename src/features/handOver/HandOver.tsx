import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { useMachine } from '@xstate/react';
import { useCallback, useEffect, useMemo, type ComponentType, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { useData, useQuery } from '../../data/react';
import type { Outcome } from '../../ports/touchLock';
import {
  LockStatusContext,
  OpenSheetContext,
  StartHandOverContext,
  type HandOverRequest,
  type HandOverSheet,
} from '../../ui/handOver';
import { usePorts } from '../../ui/ports';
import { useAppNavigation } from '../../ui/routes';
import { useInFront } from '../../ui/useInFront';
import { ChildSheet } from './ChildSheet';
import { handOverMachine } from './handOverMachine';
import { QuotaSheet } from './QuotaSheet';
import { createServices } from './services';

const failure = msg`Not locked. The ghost could not be placed, so please try again.`;

const complaints: Partial<Record<Outcome, MessageDescriptor>> = {
  appMissing: msg`That app is no longer on this phone.`,
  storageFull: msg`Not locked. The phone’s storage is full.`,
  noPlan: failure,
  failed: failure,
};

interface Props {
  /** False while the parent is in the middle of something that a milestone card would spoil. */
  mayInterrupt: boolean;
  PermissionSheet: ComponentType<{ onGranted: () => void; onClose: () => void }>;
  children: ReactNode;
}

/** Runs the hand-over machine for every screen below it, and shows its sheets. */
export function HandOver({ mayInterrupt, PermissionSheet, children }: Props) {
  const { i18n } = useLingui();
  const data = useData();
  const navigation = useAppNavigation();
  const [state, send, actor] = useMachine(handOverMachine, {
    input: createServices(usePorts(), data),
  });

  useEffect(() => {
    const subscriptions = [
      actor.on('settled', ({ outcome }) => {
        const complaint = complaints[outcome];
        if (complaint) toast.error(i18n._(complaint));
      }),
      actor.on('premiumNeeded', () => navigation.navigate('Premium')),
      actor.on('milestoneReached', ({ taps }) => {
        navigation.navigate('MilestoneCard', { taps });
        data.commands.markMilestoneShown(taps).catch(console.warn);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [actor, data, i18n, navigation]);

  const inFront = useInFront();
  const due = useQuery('milestone').value ?? null;
  const milestone = mayInterrupt && inFront ? due : null;
  useEffect(() => send({ type: 'milestoneChanged', milestone }), [send, milestone]);

  const start = useCallback(
    (request: HandOverRequest) => send({ type: 'requested', request }),
    [send],
  );
  const openSheet = useCallback(
    (sheet: HandOverSheet) => send({ type: 'sheetOpened', sheet }),
    [send],
  );
  const dismiss = () => send({ type: 'dismissed' });

  const { status } = state.context;
  const sleepy = state.matches({ timer: 'sleepy' });
  const lock = useMemo(() => ({ ...status, sleepy }), [status, sleepy]);

  const choosingChild =
    state.matches({ flow: 'askingWho' }) || state.matches({ flow: 'switchingChild' });

  return (
    <StartHandOverContext value={start}>
      <OpenSheetContext value={openSheet}>
        <LockStatusContext value={lock}>{children}</LockStatusContext>
      </OpenSheetContext>
      {state.matches({ flow: 'askingPermission' }) && (
        <PermissionSheet onGranted={() => send({ type: 'permissionsGranted' })} onClose={dismiss} />
      )}
      {choosingChild && (
        <ChildSheet onChosen={() => send({ type: 'childChosen' })} onClose={dismiss} />
      )}
      {state.matches({ flow: 'showingQuota' }) && <QuotaSheet onClose={dismiss} />}
    </StartHandOverContext>
  );
}
