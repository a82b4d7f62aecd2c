import { useEffect } from 'react';
import type { DevApi } from '../devApi';
import { showNotice } from './noticeStore';

const POLL_INTERVAL_MS = 1_000;

/** Shows each SMS that the SMTP sink receives after the app has opened. */
export const useSmsNotices = (devApi: DevApi): void => {
  useEffect(() => {
    let lastSequence: number | undefined;

    const showNewMessage = async (): Promise<void> => {
      const message = await devApi.getLatestSms();
      if (message && lastSequence !== undefined && message.sequence !== lastSequence) {
        showNotice({ source: `SMS to ${message.phone}`, text: message.text });
      }
      lastSequence = message?.sequence ?? 0;
    };
    // The app itself reports an unreachable backend.
    const poll = (): void => void showNewMessage().catch(() => undefined);

    poll();
    const timer = setInterval(poll, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [devApi]);
};
