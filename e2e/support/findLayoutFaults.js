/**
 * Runs in the page. Lists the controls smaller than 48 by 48, and the words that are cut off by
 * the window or a clipping parent, or broken across lines, on the top screen or dialog.
 */
function findLayoutFaults() {
  const MIN_TOUCH_SIZE = 47.5;
  const root =
    document.querySelector('[data-testid="dialog"]') ?? document.body;
  const isShown = element =>
    element.checkVisibility({visibilityProperty: true, opacityProperty: true});
  const faults = [];

  const controls = root.querySelectorAll(
    'button, input, [role="radio"], [role="checkbox"], [role="tab"]',
  );
  for (const control of [...controls].filter(isShown)) {
    // A switch lies inside a larger pressable area.
    const touchTarget =
      control.role === 'switch' ? control.closest('[tabindex="-1"]') : control;
    const {width, height} = touchTarget.getBoundingClientRect();
    if (width < MIN_TOUCH_SIZE || height < MIN_TOUCH_SIZE) {
      faults.push(
        `${control.getAttribute('aria-label')} is ${width} by ${height}`,
      );
    }
  }

  function getClipBox(element) {
    const clips = getComputedStyle(element).overflowX !== 'visible';
    return clips
      ? element.getBoundingClientRect()
      : getClipBox(element.parentElement);
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const words = isShown(node.parentElement)
      ? node.data.matchAll(/[\p{L}\p{M}]+|[\p{N}.,]+/gu)
      : [];
    for (const word of words) {
      const range = document.createRange();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const box = range.getBoundingClientRect();
      const clipBox = getClipBox(node.parentElement);
      if (
        new Set(
          [...range.getClientRects()].map(rect => Math.round(rect.bottom / 8)),
        ).size > 1
      ) {
        faults.push(`"${word[0]}" is broken across lines`);
      } else if (box.left < clipBox.left - 1 || box.right > clipBox.right + 1) {
        faults.push(`"${word[0]}" is clipped`);
      }
    }
  }
  return faults;
}

module.exports = {findLayoutFaults};
