// These run in the page, so they can use nothing from outside their own bodies.

/** How much taller the window must be for the screen or dialog in front not to scroll. */
export function hiddenHeight() {
  const front = document.querySelector('[aria-modal]') ?? document.body;
  const scrolling = [...front.querySelectorAll('div')].filter(
    (part) => part.scrollHeight > part.clientHeight && getComputedStyle(part).overflowY === 'auto',
  );
  return Math.max(0, ...scrolling.map((part) => part.scrollHeight - part.clientHeight));
}

/** The words that are split over two lines, are cut short, or run off the screen. */
export function misfitWords() {
  const misfits: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const text = texts.currentNode.textContent ?? '';
    const box = texts.currentNode.parentElement ?? document.body;
    if (getComputedStyle(box).textOverflow === 'ellipsis') {
      // Only a long name that the owner gave may be shortened.
      if (box.scrollWidth > box.clientWidth && text.length < 35) misfits.push(text);
      continue;
    }
    // An email address may break anywhere.
    if (text.includes('@')) continue;
    for (const { 0: word, index } of text.matchAll(/[\p{L}\d][\p{L}\d\u00a0\u2011%°.,]*/gu)) {
      // The hyphen of a soft break counts as part of the letter after it.
      range.setStart(texts.currentNode, text[index - 1] === '\u00ad' ? index + 1 : index);
      range.setEnd(texts.currentNode, index + word.length);
      const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
      const split = new Set(boxes.map(({ top }) => top)).size > 1;
      if (split || boxes.some(({ left, right }) => left < 0 || right > innerWidth)) {
        misfits.push(word);
      }
    }
  }
  return misfits;
}
