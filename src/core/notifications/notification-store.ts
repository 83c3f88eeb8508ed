import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Message, MessageKey } from '@/core/i18n/message';

export const SNACKBAR_TIMEOUT_MS = 5000;

export interface SnackbarAction {
  readonly labelKey: MessageKey;
  readonly onPress: () => void;
}

export interface ConfirmationRequest {
  readonly title: Message;
  readonly body: Message;
  readonly confirmKey: MessageKey;
  /** Defaults to "Cancel". `null` leaves only the confirm button. */
  readonly cancelKey?: MessageKey | null;
  readonly isDestructive?: boolean;
}

interface PendingConfirmation extends ConfirmationRequest {
  readonly resolve: (isConfirmed: boolean) => void;
}

export interface NotificationActions {
  /** Shows `message` for {@link SNACKBAR_TIMEOUT_MS}, replacing any other. */
  showSnackbar(message: Message, action?: SnackbarAction): void;
  dismissSnackbar(): void;
  /** Shows a dialog after any earlier ones, and resolves with the answer. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  answerConfirmation(isConfirmed: boolean): void;
  /** Runs `task`; a progress dialog shows from its first progress report. */
  runWithProgress<Value>(
    titleKey: MessageKey,
    task: (onProgress: (fraction: number) => void) => Promise<Value>
  ): Promise<Value>;
}

export interface NotificationState extends NotificationActions {
  readonly snackbar?: { message: Message; action?: SnackbarAction };
  readonly confirmations: readonly PendingConfirmation[];
  readonly progress?: { titleKey: MessageKey; fraction: number };
}

export type NotificationStore = StoreApi<NotificationState>;

export function createNotificationStore(): NotificationStore {
  let snackbarTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<NotificationState>((set, get) => ({
    confirmations: [],

    showSnackbar(message, action) {
      clearTimeout(snackbarTimer);
      snackbarTimer = setTimeout(get().dismissSnackbar, SNACKBAR_TIMEOUT_MS);
      set({ snackbar: { message, action } });
    },

    dismissSnackbar() {
      clearTimeout(snackbarTimer);
      set({ snackbar: undefined });
    },

    requestConfirmation(request) {
      return new Promise((resolve) => {
        set({
          confirmations: [...get().confirmations, { ...request, resolve }],
        });
      });
    },

    answerConfirmation(isConfirmed) {
      const [current, ...confirmations] = get().confirmations;
      set({ confirmations });
      current?.resolve(isConfirmed);
    },

    async runWithProgress(titleKey, task) {
      try {
        return await task((fraction) =>
          set({ progress: { titleKey, fraction } })
        );
      } finally {
        if (get().progress) set({ progress: undefined });
      }
    },
  }));
}
