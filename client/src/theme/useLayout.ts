import { useWindowDimensions } from 'react-native';
import { useMaxFontScale } from '../components/FontScaleLimit';

// Window widths divided by the font scale, which is a measure of how much text fits on a line.
const COMPACT_WIDTH = 340;
const STACKED_WIDTH = 255;

type Layout = {
  /** The system's font scale, within the enclosing FontScaleLimit. */
  fontScale: number;
  /** A small phone or enlarged text: artwork shrinks and secondary content gives way. */
  isCompact: boolean;
  /** Text so large that a row holds only one piece of it. Implies `isCompact`. */
  isStacked: boolean;
};

export const useLayout = (): Layout => {
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, useMaxFontScale());
  const textWidth = width / fontScale;
  return { fontScale, isCompact: textWidth < COMPACT_WIDTH, isStacked: textWidth < STACKED_WIDTH };
};
