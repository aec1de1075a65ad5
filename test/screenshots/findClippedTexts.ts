import type { Page } from '@playwright/test';

/** Returns each text that ends in an ellipsis, and each word that a line break divides. */
export function findClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const clippedTexts = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      const text = node.textContent ?? '';
      if (!element || element.clientWidth === 0) continue;
      const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
      if (hasEllipsis && element.scrollWidth > element.clientWidth) clippedTexts.add(text);
      for (const word of text.matchAll(/\p{L}{2,}/gu)) {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        if (range.getClientRects().length > 1) clippedTexts.add(word[0]);
      }
    }
    return [...clippedTexts];
  });
}
