import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';
const SCALED_PROPERTIES = ['font-size', 'line-height'];

interface Fiber {
  return: Fiber | null;
  type: unknown;
  memoizedProps: TextProps | null;
}

/** react-native-web drops the props that limit scaling, so they are read from React's tree. */
function readMaxScale(element: Element): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber: Fiber | null = entry?.[1].return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function createScalingRules(fontScale: number): string[] {
  return Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR), (element, index) => {
    element.dataset.textIndex = String(index);
    const scale = Math.min(fontScale, readMaxScale(element));
    const declarations = SCALED_PROPERTIES.map((property) => {
      const size = getComputedStyle(element).getPropertyValue(property);
      return `${property}: calc(${size} * ${scale}) !important;`;
    });
    return `[data-text-index="${index}"] { ${declarations.join(' ')} }`;
  });
}

/** Imitates a phone's font size setting, which browsers lack. Returns the function that sets it. */
export function emulateFontScale(): (fontScale: number) => void {
  const styleElement = document.head.appendChild(document.createElement('style'));
  let currentScale = 1;

  function scaleText(): void {
    styleElement.textContent = '';
    if (currentScale !== 1) styleElement.textContent = createScalingRules(currentScale).join('\n');
  }

  new MutationObserver(scaleText).observe(document.body, { childList: true, subtree: true });
  // This listener precedes those of useWindowDimensions, which receive the same object.
  Dimensions.addEventListener('change', ({ window }: { window: { fontScale: number } }) => {
    window.fontScale = currentScale;
  });
  return (fontScale) => {
    if (fontScale === currentScale) return;
    currentScale = fontScale;
    scaleText();
    visualViewport?.dispatchEvent(new Event('resize'));
  };
}
