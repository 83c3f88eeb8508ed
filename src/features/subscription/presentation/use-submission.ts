import type { Result } from 'neverthrow';
import { useRef, useState } from 'react';

import type { Message } from '@/core/i18n/message';
import { useTranslate } from '@/core/i18n/use-translate';

type Outcome<Value> = Result<Value, Message>;

interface Submission {
  readonly isBusy: boolean;
  readonly errorText: string | undefined;
  clearError(): void;
  /** Runs `send` with a valid `input`, unless an earlier call is running. */
  submitInput<Input, Value>(
    input: Outcome<Input>,
    send: (input: Input) => Promise<Outcome<Value>>,
    onSuccess: (value: Value, input: Input) => void
  ): Promise<void>;
}

/** The busy and error state of a form that sends one request at a time. */
export function useSubmission(): Submission {
  const t = useTranslate();
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<Message>();

  return {
    isBusy,
    errorText: error && t(error),
    clearError: () => setError(undefined),

    async submitInput(input, send, onSuccess) {
      if (isRunningRef.current) return;
      if (input.isErr()) return setError(input.error);
      isRunningRef.current = true;
      setError(undefined);
      setIsBusy(true);
      const result = await send(input.value);
      isRunningRef.current = false;
      setIsBusy(false);
      result.match((value) => onSuccess(value, input.value), setError);
    },
  };
}
