import { expect, type Page } from '@playwright/test';

export const picker = (page: Page) => page.getByRole('dialog').last();

/** The button of a place field, whether or not it holds a place. */
export const placeField = (page: Page, label: string) =>
  page.getByRole('button', { name: new RegExp(`^${label}(:|$)`) });

/** In the open picker: types a name and takes the first suggestion that shows `shown`. */
export async function choosePlace(page: Page, typed: string, shown = typed) {
  await picker(page).getByRole('textbox').fill(typed);
  await page
    .getByTestId('suggestion')
    .filter({ hasText: shown })
    .first()
    .click();
  await expect(page.getByTestId('suggestion')).toHaveCount(0);
}

export async function pickPlace(
  page: Page,
  label: string,
  typed: string,
  shown = typed,
) {
  await placeField(page, label).click();
  await choosePlace(page, typed, shown);
}
