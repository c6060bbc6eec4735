import AxeBuilder from '@axe-core/playwright';
import {expect, test, type Page} from '@playwright/test';

/** The words on screen that reach past its sides. A line that ends in an ellipsis is meant to. */
function findClippedText() {
  const clipped = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const element = text.parentElement;
    const range = document.createRange();
    range.selectNode(text);
    const {left, right} = range.getBoundingClientRect();
    const isShown =
      element.checkVisibility() && !element.closest('[aria-hidden=true]');
    const endsInEllipsis =
      getComputedStyle(element).textOverflow === 'ellipsis';
    if (isShown && !endsInEllipsis && (left < 0 || right > innerWidth)) {
      clipped.push(text.textContent);
    }
  }
  return clipped;
}

function findSmallTargets() {
  return [
    ...document.querySelectorAll(
      'input, [role=button], [role=radio], [role=checkbox], [role=tab]',
    ),
  ]
    .filter(control => {
      const {width, height} = control.getBoundingClientRect();
      return control.checkVisibility() && Math.min(width, height) < 48;
    })
    .map(control => control.ariaLabel ?? control.textContent);
}

/** Checks touch target sizes and clipping, and saves a screenshot in the test's output directory. */
export async function inspectLayout(page: Page, name: string) {
  await page.screenshot({path: test.info().outputPath(`${name}.png`)});
  expect
    .soft(await page.evaluate(findSmallTargets), `small targets on ${name}`)
    .toEqual([]);
  expect
    .soft(await page.evaluate(findClippedText), `clipped on ${name}`)
    .toEqual([]);
}

/** Runs `inspectLayout` and axe. Axe uses timers, so the clock must not be paused. */
export async function inspectScreen(page: Page, name: string) {
  await inspectLayout(page, name);
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes.map(({html}) => html).join('\n')}`);
  expect.soft(seriousViolations, `axe on ${name}`).toEqual([]);
}
