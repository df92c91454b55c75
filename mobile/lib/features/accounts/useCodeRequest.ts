import { limits } from '@art-jobs/contract/limits';
import { useEffect, useState } from 'react';
import { isApiError } from '@/lib/api/ApiError';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { t } from '@/lib/i18n';
import { toast } from '@/stores/toast';

interface CodeRequest {
  request: (phone: string) => void;
  requesting: boolean;
  /** Until another code may be asked for. */
  secondsLeft: number;
}

export function useCodeRequest(onSent: () => void): CodeRequest {
  const [resendAt, setResendAt] = useState(0);
  const [secondsLeft, setSecondsLeft] = useState(0);

  // Counted against the clock, since timers stop while the user is away reading the message.
  useEffect(() => {
    if (resendAt === 0) return;
    const timer = setInterval(() => {
      const left = Math.max(0, Math.round((resendAt - Date.now()) / 1000));
      setSecondsLeft(left);
      if (left === 0) clearInterval(timer);
    }, 1000);
    return () => clearInterval(timer);
  }, [resendAt]);

  function wait(seconds: number): void {
    setResendAt(Date.now() + seconds * 1000);
    setSecondsLeft(seconds);
  }

  const { mutate, isPending } = useApiMutation('POST /auth/otp/request', {
    onSuccess() {
      wait(limits.oneTimeCode.resendSeconds);
      toast(t('account.codeSent'));
      onSent();
    },
    onError(error) {
      if (isApiError(error, 'code_too_soon')) wait(Number(error.values?.wait));
    },
  });

  return { request: (phone) => mutate({ body: { phone } }), requesting: isPending, secondsLeft };
}
