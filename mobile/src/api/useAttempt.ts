import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { errorText } from './errorText';

type Work = () => Promise<void>;

export type Attempt = {
  /** Resolves when the work ends, however it ends, so a Button can wait on it. */
  attempt: (work: Work) => Promise<void>;
  /** Why the latest attempt failed. */
  error: Error | null;
  /** The same, in the user's language. */
  failure: string | null;
};

/** Runs what a button asks for. */
export function useAttempt(): Attempt {
  const { t } = useTranslation();
  const { mutateAsync, error } = useMutation({ mutationFn: (work: Work) => work() });

  return {
    async attempt(work) {
      await Promise.allSettled([mutateAsync(work)]);
    },
    error,
    failure: error && errorText(t, error),
  };
}
