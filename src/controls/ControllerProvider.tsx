import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ControlAction } from '@/model/api/control';
import type { HapticEffect, Services } from '@/services/Services';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/session/SessionContext';
import { showToast, type Message } from '@/ui/feedback/toast';
import { describeRequest } from './controlMessages';
import type { ControlRequest } from './ControlRequest';
import { createController, type Controller } from './createController';
import type { FlattenRun } from './flatten/createFlattenTracker';

const HAPTIC_EFFECTS: Record<Message['tone'], HapticEffect> = {
  positive: 'success',
  accent: 'press',
  warning: 'warning',
  negative: 'error',
};

const ControllerContext = createContext<Controller | null>(null);

function notifyOperator(message: Message, haptics: Services['haptics']): void {
  haptics.play(HAPTIC_EFFECTS[message.tone]);
  showToast(message);
}

function describeOutcome(request: ControlRequest): Message {
  const message = describeRequest(request);
  return request.status === 'failed'
    ? { ...message, title: `${message.title}, refreshing` }
    : message;
}

/** Owns the session's controller. It is above the app lock, so that locking loses no outcome. */
export function ControllerProvider({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const services = useServices();
  const [controller] = useState(() =>
    createController({ session, services }, (request) =>
      notifyOperator(describeOutcome(request), services.haptics),
    ),
  );
  useEffect(() => controller.observeEffects(), [controller]);
  return <ControllerContext value={controller}>{children}</ControllerContext>;
}

export function useController(): Controller {
  const controller = use(ControllerContext);
  if (!controller) throw new Error('useController requires a ControllerProvider.');
  return controller;
}

export function useIsActionPending(action: ControlAction): boolean {
  return useStore(useController().store, (state) => state.pendingActions.includes(action));
}

export function useFlattenRun(): FlattenRun | null {
  return useStore(useController().flattenTracker.store, (state) => state.run);
}
