/** Runs in the browser. Returns the visible texts and labels, with their layout defects. */
export function inspectLayout() {
  const MIN_TARGET_SIZE = 43.5;
  const CONTROL_SELECTOR =
    ':is([role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], input, textarea)';
  const root = [...document.querySelectorAll('body [aria-modal=true]')].at(-1) ?? document.body;
  const isVisible = element =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[inert], [data-dev-tool]');

  function getTextRects(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(rect => rect.width > 0);
  }

  function isInsideHorizontalScroller(element) {
    if (element === null) {
      return false;
    }
    const isScroller =
      /auto|scroll/.test(getComputedStyle(element).overflowX) || element.matches('.maplibregl-map');
    return isScroller || isInsideHorizontalScroller(element.parentElement);
  }

  function inspectTextNode(node) {
    const element = node.parentElement;
    const bounds = element.getBoundingClientRect();
    const parentBounds = element.parentElement.getBoundingClientRect();
    const isClipping = getComputedStyle(element).overflow !== 'visible';
    const isOffScreen =
      (bounds.left < -1 || bounds.right > innerWidth + 1) && !isInsideHorizontalScroller(element);
    return {
      text: node.data.trim(),
      isTruncated:
        isClipping &&
        (element.scrollWidth > element.clientWidth ||
          element.scrollHeight > element.clientHeight + 6),
      isOverflowing: isOffScreen || bounds.right > parentBounds.right + 1,
      hasSplitWord: [...node.data.matchAll(/[\p{L}\d]+/gu)].some(
        word =>
          new Set(getTextRects(node, word.index, word.index + word[0].length).map(rect => rect.top))
            .size > 1,
      ),
    };
  }

  const elements = [...root.querySelectorAll('*')].filter(isVisible);
  const textNodes = elements.flatMap(element =>
    [...element.childNodes].filter(node => node.nodeType === Node.TEXT_NODE && node.data.trim()),
  );
  return {
    texts: textNodes.map(inspectTextNode),
    labels: elements.flatMap(element =>
      [element.getAttribute('aria-label'), element.getAttribute('placeholder')].filter(Boolean),
    ),
    smallTargets: elements
      .filter(
        element => element.matches(CONTROL_SELECTOR) && !element.closest('[aria-hidden=true]'),
      )
      // The touch target of a switch is the pressable row around it.
      .map(
        element =>
          (element.matches('input[role=switch]') && element.parentElement.closest('[tabindex]')) ||
          element,
      )
      .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < MIN_TARGET_SIZE)
      .map(element => element.getAttribute('aria-label') ?? element.textContent),
  };
}
