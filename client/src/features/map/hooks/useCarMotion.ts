import { POSITION_INTERVAL_MS, type Coordinates } from '@sameway/contracts';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  interpolateGlide,
  planGlide,
  resolvePose,
  turnToward,
  type CarFix,
  type CarPose,
} from '../core/carMotion';
import { FRAME_INTERVAL_MS, subscribeToFrames } from '../core/frameTimer';

const MIN_GLIDE_MS = 500;
const TURN_DEGREES_PER_FRAME = (240 * FRAME_INTERVAL_MS) / 1000;
// iOS re-adds a line to the map on each change. The car hides the short piece by which the line lags.
const FRAMES_PER_LINE_UPDATE = 8;

type CarMotion = {
  pose: CarPose;
  /** Follows `pose` at a lower rate. */
  lineStart: Coordinates;
};

/** Glides to each new fix over the time that passed since the previous one. `route` must keep its identity. */
export const useCarMotion = ({ lat, lng, heading }: CarFix, route: readonly Coordinates[]): CarMotion => {
  const isMotionReduced = useReducedMotion();
  const [motion, setMotion] = useState<CarMotion>(() => {
    const pose = resolvePose({ lat, lng, heading }, route);
    return { pose, lineStart: pose };
  });
  const poseRef = useRef(motion.pose);
  const lastFixAtMsRef = useRef<number>(undefined);

  useEffect(() => {
    const startedAtMs = performance.now();
    const previousFixAtMs = lastFixAtMsRef.current;
    lastFixAtMsRef.current = startedAtMs;
    if (previousFixAtMs === undefined) return undefined;

    const glide = planGlide(poseRef.current, { lat, lng, heading }, route);
    const durationMs = Math.min(POSITION_INTERVAL_MS, Math.max(MIN_GLIDE_MS, startedAtMs - previousFixAtMs));
    const isInstant = isMotionReduced || AppState.currentState === 'background';
    let lineStart: Coordinates = glide.start;
    let frameCount = 0;

    const unsubscribe = subscribeToFrames(() => {
      const fraction = isInstant ? 1 : Math.min(1, (performance.now() - startedAtMs) / durationMs);
      const target = interpolateGlide(glide, fraction);
      const maxTurnDegrees = isInstant ? 180 : TURN_DEGREES_PER_FRAME;
      const pose = {
        ...target,
        heading: turnToward(poseRef.current.heading, target.heading, maxTurnDegrees),
      };
      const isFinished = fraction === 1 && pose.heading === target.heading;
      if (isFinished || frameCount % FRAMES_PER_LINE_UPDATE === 0) lineStart = pose;
      frameCount += 1;
      poseRef.current = pose;
      setMotion({ pose, lineStart });
      if (isFinished) unsubscribe();
    });
    return unsubscribe;
  }, [lat, lng, heading, route, isMotionReduced]);

  return motion;
};
