/** Runs in the page. Gives a sentence for each thing on the screen, or in its dialog, that does not fit. */
export const findLayoutFaults = () => {
  const SLACK_PX = 1;
  const TOUCH_PX = 44;
  const LEAST_SCROLLING_PX = 140;
  const AMOUNT = /(?:[−+]\u2060?)?\$[\d,]+(?:\.\d\d)?/g;
  const SHORT_WORD = /(?<!\S)\p{L}{2,11}(?!\S)/gu;
  const CONTROLS = 'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox]';

  const root = document.querySelector('[role=dialog]') ?? document.body;
  const faults = [];
  const isShown = (element) => element.checkVisibility() && !element.closest('noscript');

  // Sideways, a box shows only what lies within it. A header's line may end in dots.
  const isCutOff = (element, { left, right }) => {
    for (let box = element; box; box = box.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(box);
      if (textOverflow === 'ellipsis') return false;
      const edges = box.getBoundingClientRect();
      const clips = overflowX !== 'visible' || box === document.documentElement;
      if (clips && (left < edges.left - SLACK_PX || right > edges.right + SLACK_PX)) return true;
    }
    return false;
  };

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const { currentNode: node } = texts;
    if (!isShown(node.parentElement)) continue;
    // Word by word, since the space that ends a line may hang over its edge.
    const boxesOf = ({ 0: part, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + part.length);
      return [...range.getClientRects()];
    };
    const words = [...node.data.matchAll(/\S+/g)].flatMap(boxesOf);
    if (words.some((word) => isCutOff(node.parentElement, word))) faults.push(`Cut off: ${node.data}`);
    for (const whole of [...node.data.matchAll(AMOUNT), ...node.data.matchAll(SHORT_WORD)]) {
      if (new Set(boxesOf(whole).map(({ top }) => top)).size > 1) faults.push(`Split: ${whole[0]}`);
    }
  }

  for (const control of [...root.querySelectorAll(CONTROLS)].filter(isShown)) {
    const name = control.ariaLabel ?? control.textContent;
    const edges = control.getBoundingClientRect();
    if (Math.min(edges.width, edges.height) < TOUCH_PX - SLACK_PX) faults.push(`Too small to tap: ${name}`);
    if (isCutOff(control.parentElement, edges)) faults.push(`Cut off: ${name}`);
    if (control.inputMode === 'decimal' && control.scrollWidth > control.clientWidth + SLACK_PX)
      faults.push(`Digits out of sight: ${name}`);
  }

  // The pinned bars must leave room for what scrolls between them.
  for (const box of [...root.querySelectorAll('div')].filter(
    (each) => each.scrollHeight > each.clientHeight,
  )) {
    if (getComputedStyle(box).overflowY === 'auto' && box.clientHeight < LEAST_SCROLLING_PX)
      faults.push(`Only ${box.clientHeight} px scroll`);
  }

  if (document.documentElement.scrollWidth > window.innerWidth) faults.push('The page scrolls sideways');
  return faults;
};
