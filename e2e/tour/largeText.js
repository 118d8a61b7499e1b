import { expect } from '@playwright/test';

/* A phone multiplies each text's size and line height by its font scale, up to that text's
   `maxFontSizeMultiplier`, and tells the app the scale. react-native-web does neither, so this does both. */

const installFontScale = () => {
  window.fontScale = 1;

  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scalable = rule.replace(/(font-size|line-height):([\d.]+px)/g, '$1:calc($2 * var(--scale, 1))');
    return insertRule.call(this, scalable, index);
  };

  // The limit never reaches the page, so it is read from the components that drew the element.
  const limitOf = (element) => {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    for (let fiber = element[key]?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  };

  window.scaleTexts = () => {
    for (const element of document.querySelectorAll('[dir], span, input, textarea'))
      element.style.setProperty('--scale', Math.min(window.fontScale, limitOf(element)));
  };
  new MutationObserver(() => window.fontScale !== 1 && window.scaleTexts()).observe(document, {
    childList: true,
    subtree: true,
  });
};

/** Call before the app opens. */
export const allowLargeText = async (page) => {
  await page.addInitScript(installFontScale);
  let patched;
  await page.route('**/_expo/static/js/web/index-*.js', async (route) => {
    patched ??= (await (await route.fetch()).text()).replaceAll(
      '{fontScale:1,',
      '{fontScale:window.fontScale,',
    );
    expect(patched.includes('window.fontScale'), 'react-native-web’s font scale was found').toBe(true);
    await route.fulfill({ contentType: 'text/javascript', body: patched });
  });
};

/** Changes the phone's text size while the app is open, and waits for the new layout. */
export const setFontScale = (page, scale) =>
  page.evaluate(async (fontScale) => {
    window.fontScale = fontScale;
    window.scaleTexts();
    window.visualViewport.dispatchEvent(new Event('resize'));
    for (let frames = 0; frames < 3; frames += 1) await new Promise(requestAnimationFrame);
  }, scale);
