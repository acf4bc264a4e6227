import type { Page } from '@playwright/test';
import { expectPage } from './browser';

export async function choosePhotos(page: Page, photos: Buffer[], kept = photos.length) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('photo-library').click();
  await (
    await chooser
  ).setFiles(
    photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await expectPage(page.getByTestId('photo-tile')).toHaveCount(kept);
  await expectPage(page.getByTestId('photo-preparing')).toHaveCount(0);
}
