// A browser has no font scale, so this stands in for a phone's: text grows, and icons and boxes don't.
import type { Page } from '@playwright/test';

const SETTLING = { tries: 60, pauseMs: 50 };

/** Runs in the page. react-native-web fixes `fontScale` at 1, so this sets the state of each `useWindowDimensions`. */
async function setFontScale(fontScale: number) {
  const root = document.getElementById('root');
  const key = Object.keys(root).find((k) => k.startsWith('__reactContainer'));
  const fibers = [root[key].stateNode.current];
  for (const fiber of fibers) {
    fibers.push(...[fiber.child, fiber.sibling].filter(Boolean));
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      if (hook.queue && hook.memoizedState?.fontScale) {
        hook.queue.dispatch((window) => ({ ...window, fontScale }));
      }
    }
  }
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}

/** Runs in the page. Returns the texts that it enlarged, each with the inline style that it had. */
function enlargeText(scale: number) {
  // react-native-web drops the two props that limit scaling, so they are read from React.
  function scaleOf(element) {
    const key = Object.keys(element).find((k) => k.startsWith('__reactFiber'));
    const host = element[key];
    for (let at = host?.return; at && !at.stateNode; at = at.return) {
      const props = at.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) {
        return Math.min(scale, props.maxFontSizeMultiplier);
      }
    }
    return scale;
  }
  const hasWords = (element) =>
    element.matches('input, textarea') ||
    [...element.childNodes].some(
      (node) => node.nodeType === Node.TEXT_NODE && node.data.trim(),
    );

  const texts = [...document.querySelectorAll('body *')]
    .filter(hasWords)
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .map((element) => {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      return { element, fontSize, lineHeight, fontFamily };
    })
    .filter(({ fontFamily }) => !/ionicons/i.test(fontFamily));
  return texts.map(({ element, fontSize, lineHeight }) => {
    const { style } = element;
    const before = { fontSize: style.fontSize, lineHeight: style.lineHeight };
    const factor = scaleOf(element);
    style.fontSize = `${parseFloat(fontSize) * factor}px`;
    if (lineHeight !== 'normal') {
      style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
    return { element, before };
  });
}

/** Runs in the page: each text that is shortened, spills out of a box or the screen, or splits a word. */
function unreadableTexts(texts) {
  const SLACK = 2;
  // A longer word can be wider than a card on a small phone.
  const LONGEST_WHOLE_WORD = 10;
  const rectsOf = (node, start = 0, end = node.length) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  };
  const splitsWord = (node) =>
    [...node.data.matchAll(/[\p{L}\p{N}]+/gu)].some(({ 0: word, index }) => {
      if (word.length > LONGEST_WHOLE_WORD) return false;
      const parts = rectsOf(node, index, index + word.length);
      return parts.some(({ top }) => top >= parts[0].bottom - SLACK);
    });
  function spills(element) {
    // A badge hangs over its icon on purpose.
    if (getComputedStyle(element).position === 'absolute') return false;
    const own = element.getBoundingClientRect();
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY, display, position } = getComputedStyle(box);
      if (display === 'contents') continue;
      if (overflowX === 'auto') return false;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (own.left < left - SLACK || own.right > right + SLACK) return true;
      if (overflowY === 'auto') return false;
      if (own.top < top - SLACK || own.bottom > bottom + SLACK) return true;
      if (position === 'fixed') return false;
    }
    return false;
  }
  function faultOf(element) {
    if (spills(element)) return 'spills';
    if (element.matches('input, textarea') && !element.value) return null;
    const isShortened =
      element.scrollWidth > element.clientWidth + SLACK ||
      (getComputedStyle(element).overflowY !== 'visible' &&
        element.scrollHeight > element.clientHeight + SLACK);
    if (isShortened) return 'shortened';
    const nodes = [...element.childNodes].filter((node) => node.data);
    return nodes.some(splitsWord) ? 'splits a word' : null;
  }

  // Pictures are left out: a map's marker, an initial, a plate.
  return texts
    .filter(({ element }) => !element.closest('[aria-hidden=true], [role=img]'))
    .map(({ element }) => [
      faultOf(element),
      element.value ?? element.textContent,
    ])
    .filter(([fault]) => fault)
    .map(([fault, words]) => `${fault}: ${words}`);
}

/** Doubles the text, measures it and puts it back. Returns what could not be read. */
export async function atDoubleTextSize(
  page: Page,
  beforeRestoring?: () => Promise<unknown>,
) {
  await page.evaluate(setFontScale, 2);
  const texts = await page.evaluateHandle(enlargeText, 2);
  // A list measures its rows again some frames later, so only a fault that stays counts.
  let faults = await texts.evaluate(unreadableTexts);
  for (let tries = 0; faults.length > 0 && tries < SETTLING.tries; tries++) {
    await page.waitForTimeout(SETTLING.pauseMs);
    faults = await texts.evaluate(unreadableTexts);
  }
  await beforeRestoring?.();
  await texts.evaluate((enlarged) => {
    for (const { element, before } of enlarged) {
      Object.assign(element.style, before);
    }
  });
  await page.evaluate(setFontScale, 1);
  return [...new Set(faults)];
}
