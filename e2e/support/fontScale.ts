/**
 * Runs in the page, and emulates the system font scale that react-native-web ignores. That library does not forward
 * `allowFontScaling` and `maxFontSizeMultiplier` to the DOM, so they are read from the element's React component.
 */
export function emulateFontScale(fontScale: number) {
  localStorage.setItem('fontScale', String(fontScale));
  const scaledElements = new WeakSet();

  // A phone's flexbox defaults for text differ from a browser's, which shows once a word is wider than its container.
  const phoneDefaults = new CSSStyleSheet();
  phoneDefaults.replaceSync(':where([dir="auto"]) { min-width: 0; max-width: 100%; flex-shrink: 0 }');
  document.adoptedStyleSheets = [phoneDefaults];

  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      fiber = fiber.return;
    }
    return 1;
  }

  function scaleNewTexts() {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir], [dir="auto"] span')];
    const newElements = elements.filter((element) => !scaledElements.has(element));
    // Measure first, so that a nested text does not inherit a size that is already scaled.
    const measurements = newElements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of measurements) {
      scaledElements.add(element);
      const scale = Math.min(fontScale, getMaxScale(element));
      if (scale === 1) continue;
      element.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
    }
  }

  new MutationObserver(scaleNewTexts).observe(document, { childList: true, subtree: true });
}
