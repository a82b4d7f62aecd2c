const padToTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Never returns 0: a car that is seconds away still reads "1 min". */
export const roundToWholeMinutes = (minutes: number): number => Math.max(1, Math.round(minutes));

/** "14 min", "1 h", "1 h 5 min". */
export const formatDuration = (durationMin: number): string => {
  const wholeMinutes = roundToWholeMinutes(durationMin);
  const hours = Math.floor(wholeMinutes / 60);
  const minutes = wholeMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
};

/** "0:42", "12:05", "1:02:03". A negative `elapsedMs` reads as zero. */
export const formatElapsedTime = (elapsedMs: number): string => {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const secondsText = padToTwoDigits(totalSeconds % 60);
  return hours === 0 ? `${minutes}:${secondsText}` : `${hours}:${padToTwoDigits(minutes)}:${secondsText}`;
};
