import { Dimensions, type TextProps } from 'react-native';

// react-native-web gives each outermost Text and each TextInput a `dir` attribute, and renders nested Text as a span.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';
const SCALED_ATTRIBUTE = 'data-scaled-text';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;
type Fiber = {
  return: Fiber | null;
  alternate: Fiber | null;
  stateNode: unknown;
  memoizedProps: ScalingProps | null;
};

const readReactProperty = (element: Element, prefix: string): unknown =>
  Reflect.get(element, Object.keys(element).find((key) => key.startsWith(prefix)) ?? '');

/** React alternates between two fibers per element. The current one has the element's committed props. */
const getCurrentFiber = (element: Element): Fiber | null | undefined => {
  const fiber = readReactProperty(element, '__reactFiber$') as Fiber | undefined;
  return fiber?.memoizedProps === readReactProperty(element, '__reactProps$') ? fiber : fiber?.alternate;
};

/** react-native-web drops these props before the DOM, so only the components above `element` have them. */
const readScalingProps = (element: Element): ScalingProps => {
  let fiber = getCurrentFiber(element)?.return;
  let props: ScalingProps = {};
  while (fiber && !(fiber.stateNode instanceof Element)) {
    props = { ...fiber.memoizedProps, ...props };
    fiber = fiber.return;
  }
  return props;
};

const scaleText = (fontScale: number): void => {
  const elements = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR));
  for (const element of elements) element.removeAttribute(SCALED_ATTRIBUTE);
  if (fontScale === 1) return;

  // Every size is read before any is written, because nested text inherits its size.
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const { allowFontScaling = true, maxFontSizeMultiplier } = readScalingProps(element);
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale) : 1;
    const scaleLength = (length: string): string =>
      length === 'normal' ? length : `${parseFloat(length) * scale}px`;
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
};

/** Adds `window.setFontScale(scale)`, the phone's text size setting, for tests and the browser's console. */
export const simulateFontScale = (): void => {
  let fontScale = 1;
  const observer = new MutationObserver(() => {
    scaleText(fontScale);
  });

  // This listener is the first, so every `useWindowDimensions` receives the changed metrics.
  Dimensions.addEventListener('change', ({ window: metrics }) => {
    metrics.fontScale = fontScale;
  });

  const setFontScale = (scale: number): void => {
    fontScale = scale;
    scaleText(fontScale);
    if (fontScale === 1) observer.disconnect();
    else observer.observe(document.body, { childList: true, subtree: true, attributeFilter: ['class'] });
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
  Object.assign(window, { setFontScale });
};
