/**
 * Runs in the page, and lists the text of its top layer that is cut off, broken inside a word, lying over other
 * text, or scrolling through a slit. Names and paths may be shortened or broken anywhere, and a tile drops what
 * it has no room for.
 */
export function illegibleText() {
  const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  const faults = [];
  const lines = [];

  function boxesOf(node, from = 0, to = node.data.trimEnd().length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** Gives what scrolls the text or lifts it off the page, if anything does. */
  function checkFrames(node, boxes) {
    for (let frame = node.parentElement; frame; frame = frame.parentElement) {
      const { overflowX, overflowY, display, boxShadow } = getComputedStyle(frame);
      const { left, right, top, bottom } = frame.getBoundingClientRect();
      if (display === 'inline' || display === 'contents' || right === left) continue;
      const isTooWide =
        overflowX !== 'auto' && boxes.some((box) => box.left < left - 9 || box.right > right + 9);
      const isTooTall =
        overflowY === 'hidden' && boxes.some((box) => box.top < top - 4 || box.bottom > bottom + 4);
      if (isTooWide || isTooTall) faults.push(`cut off: ${node.data}`);
      if (overflowX === 'auto' || overflowY === 'auto' || (boxShadow !== 'none' && frame.role !== 'button'))
        return frame;
    }
    return undefined;
  }

  for (let node; (node = walker.nextNode());) {
    const element = node.parentElement;
    const isShown = element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
    const isPath = /^\u200E?(~|(Docker|Simulator)?\/)/.test(element.closest('[dir]').textContent);
    if (!isShown || isPath || element.closest('[role=group]:has(canvas), span[dir=ltr]')) continue;
    const words = [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) =>
      boxesOf(node, index, index + word.length),
    );
    for (const { 0: word, index } of node.data.matchAll(
      /(?<!\S)[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}]+/gu,
    )) {
      const boxes = boxesOf(node, index, index + word.length);
      if (boxes.some(({ top }) => top > boxes[0].top + 4)) faults.push(`broken: ${word}`);
    }
    const scroller = checkFrames(node, words);
    if (scroller && scroller.clientHeight < Math.min(scroller.scrollHeight - 9, innerHeight / 3))
      faults.push(`cramped: ${scroller.clientHeight} px for ${scroller.textContent.slice(0, 30)}`);
    for (const box of words) {
      const under = lines.find(
        (other) =>
          other.scroller === scroller &&
          Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left) > 2 &&
          Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top) > box.height / 3,
      );
      if (under) faults.push(`overlap: ${node.data} / ${under.text}`);
    }
    lines.push(...words.map((box) => ({ box, scroller, text: node.data })));
  }
  return [...new Set(faults)];
}
