// Reading and touching the map in browser tests.
import type { Locator, Page } from '@playwright/test';
import { byTestId, expect } from './app.ts';

/** The map that shows, once it has finished drawing. */
export async function drawnMap(page: Page) {
  const map = byTestId(page, 'map-canvas').last();
  await expect(map).toHaveAttribute('data-drawn', 'true');
  return map;
}

export const marker = (page: Page, id: string) =>
  byTestId(page, `marker-${id}`);

export async function positionOf(pin: Locator) {
  return {
    lat: Number(await pin.getAttribute('data-lat')),
    lng: Number(await pin.getAttribute('data-lng')),
  };
}

/** `position` is in pixels from the map's top left corner. */
export async function longPress(page: Page, position = { x: 120, y: 150 }) {
  const map = await drawnMap(page);
  await map.locator('canvas').click({ position, delay: 800 });
}

export async function dragBy(pin: Locator, dx: number, dy: number) {
  await pin.hover();
  const { x, y, width, height } = await pin.boundingBox();
  const { mouse } = pin.page();
  await mouse.down();
  await mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 3 });
  await mouse.up();
}
