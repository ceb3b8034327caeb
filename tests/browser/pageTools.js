// Injected into the page. React Native props that never reach the DOM are read from React's fiber tree.
{
  const getFiber = (element) => element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];

  const findAncestorProp = (element, name) => {
    for (let fiber = getFiber(element); fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.[name] !== undefined) return fiber.memoizedProps[name];
    }
  };

  const getFontScale = (element, systemScale) =>
    findAncestorProp(element, 'allowFontScaling') === false
      ? 1
      : Math.min(systemScale, findAncestorProp(element, 'maxFontSizeMultiplier') ?? Infinity);

  const isVisible = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');

  let lastMutationTime = performance.now();
  new MutationObserver(() => (lastMutationTime = performance.now())).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributes: true,
  });

  globalThis.pageTools = {
    navigate(screenName, params, options) {
      findAncestorProp(document.querySelector('[role=tab]'), 'navigation').navigate(
        screenName,
        params,
        options,
      );
    },

    /** Scales font size and line height as a phone does, including each text's own limit. */
    scaleFonts(systemScale) {
      const unscaledSelector = ':is([dir=auto], [dir=auto] span):not([data-scaled])';
      const texts = [...document.querySelectorAll(unscaledSelector)].map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, scale: getFontScale(element, systemScale) };
      });
      for (const { element, fontSize, lineHeight, scale } of texts) {
        element.dataset.scaled = '';
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    },

    isSettled(quietPeriodMs) {
      return (
        performance.now() - lastMutationTime > quietPeriodMs &&
        document.fonts.status === 'loaded' &&
        [...document.images].every((image) => image.complete || image.loading === 'lazy')
      );
    },

    isBusy: () => [...document.querySelectorAll('[aria-busy=true]')].some(isVisible),
  };
}
