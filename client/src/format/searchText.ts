const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Removes case, accents and outer spaces, for matching typed text. */
export const normalizeSearchText = (text: string): string =>
  text.trim().toLowerCase().normalize('NFD').replace(COMBINING_MARK_PATTERN, '');
