import { Dimensions, type TextProps } from 'react-native';
import { device } from './device';

// A browser has no system text size, and react-native-web drops the props that limit it. This module applies both.

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

const TEXT_SELECTOR = '#root [dir="auto"], #root [dir="auto"] > *';

/** The limit that the element's Text or TextInput sets. React keeps an element's props on its __reactFiber$ key. */
function getMaxFontScale(element: HTMLElement): number {
  let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
  for (; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    const maxFontScale = allowFontScaling === false ? 1 : maxFontSizeMultiplier;
    if (maxFontScale) {
      return maxFontScale;
    }
  }
  return Infinity;
}

function scaleTexts(fontScale: number): void {
  const elements = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR));
  elements.forEach(element => element.classList.remove('scaled-text'));
  const baseSizes = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of baseSizes) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--line-height', lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${scale})`);
    element.classList.toggle('scaled-text', fontScale !== 1);
  }
}

/** Call it before the first render, so that its Dimensions listener runs before those of the app. */
export function startFontScaling(): void {
  let fontScale = 1;
  const observer = new MutationObserver(() => fontScale !== 1 && scaleTexts(fontScale));
  observer.observe(document.body, { childList: true, subtree: true });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  function applyDeviceFontScale(): void {
    if (fontScale !== device.getState().fontScale) {
      fontScale = device.getState().fontScale;
      window.visualViewport?.dispatchEvent(new Event('resize'));
      scaleTexts(fontScale);
    }
  }
  applyDeviceFontScale();
  device.subscribe(applyDeviceFontScale);
}
