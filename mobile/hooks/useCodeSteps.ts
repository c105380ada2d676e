import { resendAfterSeconds } from '@dwj/core/contract/sign-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotice } from '~/contexts/NoticeProvider';
import { serverNow } from '~/services/backend/server-time';
import { failedWith, type RequestFailure } from '~/utils/request-failure';
import { useFormat } from './useFormat';
import { useNow } from './useNow';
import { useWrite } from './useWrite';

const inSeconds = (seconds: number) => serverNow() + seconds * 1000;
const endOfWait = ({ details }: RequestFailure) =>
  inSeconds(Number(details.retryAfterSeconds ?? resendAfterSeconds));

type CodeCalls = {
  send: (phone: string) => Promise<{ resendAfterSeconds: number }>;
  confirm: (proof: { phone: string; code: string }) => Promise<unknown>;
};

/** From a number, to a code by SMS, to whatever that code confirms. */
export function useCodeSteps(calls: CodeCalls) {
  const { t } = useTranslation();
  const { announce } = useNotice();
  const format = useFormat();
  const now = useNow();
  const [sent, setSent] = useState<{ phone: string; resendAt: number } | null>(null);
  const [lockedUntil, setLockedUntil] = useState(0);

  const noteLock = (error: Error) =>
    failedWith(error, 'code_locked') && setLockedUntil(endOfWait(error));

  const verify = useWrite({ send: calls.confirm, onError: noteLock, quiet: true });

  const sendCode = useWrite({
    async send(phone: string) {
      try {
        const answer = await calls.send(phone);
        if (sent) announce({ message: t('signIn.resent'), tone: 'success' });
        setSent({ phone, resendAt: inSeconds(answer.resendAfterSeconds) });
      } catch (error) {
        // A code is already on its way, perhaps after an answer that was lost: let her type it.
        if (!failedWith(error, 'code_too_soon')) throw error;
        setSent({ phone, resendAt: endOfWait(error) });
      }
    },
    onSuccess: () => verify.reset(),
    onError: noteLock,
    quiet: true,
  });

  function clearFailure() {
    if (sendCode.error) sendCode.reset();
    if (verify.error) verify.reset();
  }

  // The wait is counted down here, so the server's one-off words for it are not shown.
  const failed = [sendCode, verify].find(({ error }) => error && !failedWith(error, 'code_locked'));
  const lock =
    lockedUntil > now
      ? t('refusals.code_locked', { wait: format.countdown(lockedUntil, now) })
      : undefined;

  return {
    sentTo: sent?.phone,
    resendWait: sent && sent.resendAt > now ? format.countdown(sent.resendAt, now) : undefined,
    lock,
    failure: failed?.failure,
    sending: sendCode.busy,
    verifying: verify.busy,
    sendCode: sendCode.run,
    verify: verify.run,
    /** She is typing again, so what was said about her last try no longer holds. */
    clearFailure,
    changeNumber() {
      setSent(null);
      setLockedUntil(0);
      clearFailure();
    },
  };
}

export type CodeSteps = ReturnType<typeof useCodeSteps>;
