import { readFile } from 'node:fs/promises';
import path from 'node:path';

const PICTURES_PER_SHEET = 12;
const SHEET_WIDTH = 2000;

const STYLE = `
  body { margin: 8px; display: flex; flex-wrap: wrap; gap: 8px; background: #777; }
  figure { margin: 0; font: 13px sans-serif; color: white; }
  img { display: block; height: 690px; }`;

async function formatFigure(picturePath) {
  const source = `data:image/png;base64,${await readFile(picturePath, 'base64')}`;
  return `<figure>${path.basename(picturePath, '.png')}<img src="${source}"></figure>`;
}

/** Writes `<pathPrefix>.sheet-<n>.png` for each group of pictures, and resolves to those paths. */
export async function writeContactSheets(browser, picturePaths, pathPrefix) {
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 100 } });
  const sheetPaths = [];
  for (let start = 0; start < picturePaths.length; start += PICTURES_PER_SHEET) {
    const group = picturePaths.slice(start, start + PICTURES_PER_SHEET);
    const figures = await Promise.all(group.map(formatFigure));
    await page.setContent(`<!doctype html><style>${STYLE}</style>${figures.join('')}`);
    sheetPaths.push(`${pathPrefix}.sheet-${sheetPaths.length + 1}.png`);
    await page.screenshot({ path: sheetPaths.at(-1), fullPage: true });
  }
  await page.close();
  return sheetPaths;
}
