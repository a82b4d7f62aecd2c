import { POSITION_MAX_AGE_MS, type PositionFix } from '@sameway/contracts';
import type { DeviceFix } from '../../../ports/LocationService';
import { getFixAgeMs, sampleFixes, toPositionFix } from '../core/fixes';
import type { ReportingPlan } from '../core/reportingPlan';
import { appendUnsentFixes, getTracedRideId, sendWithUnsentFixes, setTracedRideId } from './unsentFixes';

type PositionPublisher = {
  /** When the plan starts uploading, `currentFix` is sent without waiting for the interval. */
  setPlan: (plan: ReportingPlan, currentFix: DeviceFix | null) => void;
  publishFixes: (fixes: DeviceFix[]) => void;
  /** Resolves when the pending upload, if any, has settled. Never rejects. */
  waitForUpload: () => Promise<void>;
};

export const createPositionPublisher = (
  sendPositions: (positions: PositionFix[]) => Promise<unknown>,
): PositionPublisher => {
  // Null until the server's state is known: fixes for a restored ride are then buffered, and none is sent.
  let plan: ReportingPlan | null = null;
  let lastSampledFix: DeviceFix | null = null;
  let pendingUpload: Promise<void> | null = null;

  const uploadFixes = async (latestFix: DeviceFix): Promise<void> => {
    const upload =
      getTracedRideId() === null
        ? sendPositions([toPositionFix(latestFix)])
        : sendWithUnsentFixes(sendPositions);
    // The next fix retries a failed upload: it carries the buffer during a ride and supersedes this one otherwise.
    await Promise.allSettled([upload]);
    pendingUpload = null;
  };

  const publishFixes = (fixes: DeviceFix[]): void => {
    const sampledFixes = sampleFixes(fixes, lastSampledFix);
    const latestFix = sampledFixes.at(-1);
    if (latestFix === undefined) return;
    lastSampledFix = latestFix;
    if (getTracedRideId() !== null) appendUnsentFixes(sampledFixes);
    if (plan?.shouldUpload) pendingUpload ??= uploadFixes(latestFix);
  };

  const setPlan = (nextPlan: ReportingPlan, currentFix: DeviceFix | null): void => {
    const isUploadStarting = nextPlan.shouldUpload && !plan?.shouldUpload;
    plan = nextPlan;
    setTracedRideId(nextPlan.tracedRideId);
    if (!isUploadStarting) return;
    lastSampledFix = null;
    if (currentFix !== null && getFixAgeMs(currentFix) < POSITION_MAX_AGE_MS) publishFixes([currentFix]);
  };

  return { setPlan, publishFixes, waitForUpload: () => pendingUpload ?? Promise.resolve() };
};
