// Runs in the page.
window.layoutProbe = (() => {
  const SLACK = 1.5;
  const LEAST_READING_HEIGHT = 160;
  const range = document.createRange();

  let ownWords;

  function prepare(words) {
    ownWords = new Set(words);
    for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      for (const name of ['font-size', 'line-height']) {
        const size = style?.getPropertyValue(name);
        if (size?.endsWith('px')) {
          style.setProperty(name, `calc(${size} * min(var(--scale, 1), var(--cap, 2)))`);
        }
      }
    }
  }

  /** As a phone does: text grows, up to its own cap, and boxes and icons keep their size. */
  function scaleText(scale) {
    for (const text of document.querySelectorAll('[data-max-scale]')) {
      text.style.setProperty('--cap', text.dataset.maxScale);
    }
    document.documentElement.style.setProperty('--scale', scale);
  }

  /** A dialog that is still fading in would fail the contrast rule. */
  function finishAnimations() {
    for (const animation of document.getAnimations()) {
      if (animation.effect.getTiming().iterations !== Infinity) animation.finish();
    }
  }

  const topLayer = () =>
    [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.documentElement;
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden=true]');
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';
  const hasEllipsis = ({ textOverflow, webkitLineClamp }) =>
    textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
  const isDrawn = ({ backgroundColor, borderLeftWidth }) =>
    backgroundColor !== 'rgba(0, 0, 0, 0)' || borderLeftWidth !== '0px';

  function linesOf(node, start = 0, end = node.length) {
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** Without the spaces that hang past the end of a line. */
  const wordsOf = (node) =>
    [...node.data.matchAll(/\S+/g)].flatMap(({ index, 0: word }) =>
      linesOf(node, index, index + word.length),
    );

  /** Whether it leaves the screen, or a box that is drawn around it or hides the rest. */
  function sticksOut(element, rects) {
    let scrollsDown = false;
    for (let box = element; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (scrolls(style.overflowX) && box.scrollWidth > box.clientWidth) return false;
      scrollsDown ||= scrolls(style.overflowY);
      if (style.overflowX !== 'hidden' && !isDrawn(style)) continue;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      const leaves = (rect) =>
        rect.left < left - SLACK ||
        rect.right > right + SLACK ||
        (!scrollsDown && (rect.top < top - SLACK || rect.bottom > bottom + SLACK));
      if (rects.some(leaves)) return true;
    }
    return false;
  }

  function scrollerOf(element) {
    if (!element || scrolls(getComputedStyle(element).overflowY)) return element;
    return scrollerOf(element.parentElement);
  }

  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > Math.min(a.height, b.height) / 3;

  /** By height, not by count: an ellipsis also splits a word's box in two. */
  const spansLines = (rects) => rects.some(({ top }) => top > rects[0].top + SLACK);

  const breaksWord = (node) =>
    [...node.data.matchAll(/(?<=^|\s)([A-Za-zé]{2,14}|¥?[\d,]{2,7})\b/g)].some(
      ({ index, 0: word }) => spansLines(linesOf(node, index, index + word.length)),
    );

  /** What users wrote may end in an ellipsis. The app's own words may not. */
  function findFaults() {
    const faults = [];
    const placed = [];
    const walker = document.createTreeWalker(topLayer(), NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const { parentElement: element, data: text } = node;
      if (!text.trim() || !isShown(element) || element.matches('textarea')) continue;
      const block = element.closest('[dir]') ?? element;
      const isShortened = hasEllipsis(getComputedStyle(block));
      const rects = isShortened ? [block.getBoundingClientRect()] : wordsOf(node);
      const isCut =
        block.scrollWidth > block.clientWidth + SLACK ||
        block.scrollHeight > block.clientHeight + 4 * SLACK;
      if (isShortened && isCut && ownWords.has(text)) faults.push(`shortened: ${text}`);
      if (sticksOut(block, rects)) faults.push(`sticks out: ${text}`);
      if (!(isShortened && isCut) && breaksWord(node)) faults.push(`broken word: ${text}`);

      const scroller = scrollerOf(element);
      const floats = element.closest('.absolute') !== null;
      const under = placed.find(
        (other) =>
          other.block !== block &&
          other.scroller === scroller &&
          other.rects.some((a) => rects.some((b) => overlap(a, b))),
      );
      if (under && !floats) faults.push(`overlaps: ${text} / ${under.text}`);
      if (!floats) placed.push({ text, block, scroller, rects });
    }
    for (const control of topLayer().querySelectorAll('[role=button], input, textarea')) {
      const rect = control.getBoundingClientRect();
      if (isShown(control) && rect.width > 0 && sticksOut(control.parentElement, [rect])) {
        faults.push(`sticks out: ${control.ariaLabel ?? control.textContent}`);
      }
    }
    for (const scroller of new Set(placed.map((each) => each.scroller))) {
      const { clientHeight = 0, scrollHeight = 0 } = scroller ?? {};
      if (clientHeight < Math.min(scrollHeight, LEAST_READING_HEIGHT)) {
        faults.push(`only ${clientHeight} px are left to scroll in`);
      }
    }
    return faults;
  }

  async function check(scale, settleMs) {
    scaleText(scale);
    const deadline = Date.now() + settleMs;
    for (;;) {
      await new Promise(requestAnimationFrame);
      const faults = findFaults();
      if (faults.length === 0 || Date.now() > deadline) return faults;
    }
  }

  return { prepare, finishAnimations, topLayer, check };
})();
