import type { ConfirmationRequest, DialogService, Unsubscribe } from '../../src/types/deviceServices';
import { createEmitter } from './createEmitter';

export interface FakeDialogs extends DialogService {
  /** Every request so far, answered or not. */
  requests: ConfirmationRequest[];
  /** The oldest unanswered request. */
  readonly pendingRequest: ConfirmationRequest | null;
  answer: (isConfirmed: boolean) => void;
  /** Calls `listener` after each request and each answer. */
  subscribe: (listener: () => void) => Unsubscribe;
}

interface PendingDialog {
  request: ConfirmationRequest;
  resolve: (isConfirmed: boolean) => void;
}

export function createFakeDialogs(): FakeDialogs {
  const changes = createEmitter();
  const requests: ConfirmationRequest[] = [];
  const pendingDialogs: PendingDialog[] = [];

  return {
    requests,
    get pendingRequest() {
      return pendingDialogs[0]?.request ?? null;
    },
    subscribe: changes.subscribe,
    requestConfirmation: request =>
      new Promise(resolve => {
        requests.push(request);
        pendingDialogs.push({ request, resolve });
        changes.emit();
      }),
    answer: isConfirmed => {
      const dialog = pendingDialogs.shift();
      if (!dialog) throw new Error(`answer(${isConfirmed}) was called while no request was pending`);
      dialog.resolve(isConfirmed);
      changes.emit();
    },
  };
}
