import path from 'node:path';
import { testEveryScene } from '../scenes/walks';
import { expect, test } from '../support/fixture';
import { inEachScheme, settled } from '../support/schemes';
import { hiddenHeight, misfitWords } from './measure';

const FOLDER = path.join(import.meta.dirname, '../../screenshots');
const WINDOWS = [
  { width: 320, height: 640 },
  { width: 820, height: 1000 },
  { width: 390, height: 844 },
].filter(({ width }) => String(process.env.WIDTHS ?? width).includes(String(width)));

testEveryScene('is captured, with every word whole', async (page, { name, popUp }) => {
  const language = test.info().project.name;
  for (const { width, height } of WINDOWS) {
    await page.setViewportSize({ width, height });
    await settled(page);
    await page.setViewportSize({ width, height: height + (await page.evaluate(hiddenHeight)) });
    if (popUp) await settled(page).then(popUp.open);
    await inEachScheme(page, (scheme) =>
      page.screenshot({ path: `${FOLDER}/${language}-${width}-${scheme}/${name}.png` }),
    );
    expect.soft(await page.evaluate(misfitWords), `${name} at ${width}`).toEqual([]);
    await popUp?.close();
  }
});
