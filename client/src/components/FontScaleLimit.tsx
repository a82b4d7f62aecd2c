import { createContext, use, type ReactElement, type ReactNode } from 'react';

const MAX_FONT_SCALES = { content: 2, pinned: 1.5 };

const MaxFontScaleContext = createContext(MAX_FONT_SCALES.content);

export const useMaxFontScale = (): number => use(MaxFontScaleContext);

type FontScaleLimitProps = { area?: keyof typeof MAX_FONT_SCALES; children: ReactNode };

/** Limits the system text size. Bars, footers and badges are `pinned`: they cannot scroll out of the way. */
export const FontScaleLimit = ({ area = 'pinned', children }: FontScaleLimitProps): ReactElement => (
  <MaxFontScaleContext value={MAX_FONT_SCALES[area]}>{children}</MaxFontScaleContext>
);
