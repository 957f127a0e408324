import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "./support/fixtures";
import { tourScreens } from "./support/screenTour";

test.describe.configure({ timeout: 600_000 });

const LARGE_TEXT_SCALE = 1.5;

// Runs in the page. A browser has no system text size, so each text's own size is scaled.
function scaleText(scale) {
  for (const element of document.querySelectorAll("[dir=auto]:not([data-scaled])")) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.scaled = "true";
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

// Runs in the page. Lists text that leaves the screen or its parent, or is broken inside a word.
function findClippedText() {
  const range = document.createRange();
  function hasBrokenWord(node) {
    return [...node.data.matchAll(/[\w$.,]{2,}/g)].some(({ 0: word, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return range.getClientRects().length > 1;
    });
  }
  return [...document.querySelectorAll("[dir=auto]")]
    .filter(
      (element) => element.checkVisibility() && !element.closest("[aria-hidden=true], [role=img]"),
    )
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const limit = Math.min(
        window.innerWidth,
        element.parentElement.getBoundingClientRect().right,
      );
      const textNodes = [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
      return left < 0 || right > limit + 1 || textNodes.some(hasBrokenWord);
    })
    .map((element) => element.textContent);
}

for (const colorScheme of ["light", "dark"]) {
  test(`axe finds no violation on any screen in the ${colorScheme} theme`, async ({
    app,
    page,
  }, testInfo) => {
    await page.emulateMedia({ colorScheme });
    await tourScreens(app, async (screenName) => {
      await page.screenshot({ path: testInfo.outputPath(`${screenName}.png`) });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const summaries = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(summaries, screenName).toEqual([]);
    });
  });
}

for (const textScale of [1, LARGE_TEXT_SCALE]) {
  test(`no text is clipped at 320 px with text at ${textScale * 100}%`, async ({
    app,
    page,
  }, testInfo) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await tourScreens(app, async (screenName) => {
      await page.evaluate(scaleText, textScale);
      await page.screenshot({ path: testInfo.outputPath(`${screenName}.png`) });
      expect.soft(await page.evaluate(findClippedText), screenName).toEqual([]);
    });
  });
}
