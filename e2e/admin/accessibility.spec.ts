import type { Page } from '@playwright/test';

import { expect, test, type BackOfficeOptions } from './support/fixtures';
import { TOURS } from './support/views';

const VARIANTS: Record<string, BackOfficeOptions> = {
  'on a light desktop': {},
  'on a dark 320 px phone': {
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
    hasTouch: true,
  },
};

function findHorizontalScrollers(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('*')]
      .filter(
        element =>
          element === document.documentElement || getComputedStyle(element).overflowX === 'auto',
      )
      .filter(element => element.scrollWidth > element.clientWidth)
      .map(element => `${element.tagName} ${element.className}`),
  );
}

for (const tour of TOURS) {
  for (const [variantName, options] of Object.entries(VARIANTS)) {
    test(`${tour.title} pass axe and fit the width ${variantName}`, async ({
      server,
      staff,
      openBackOffice,
    }) => {
      const backOffice = await openBackOffice('', { ...options, identifier: tour.identifier });

      await tour.visitViews({
        server,
        staff,
        backOffice,
        inspectView: async name => {
          expect.soft(await backOffice.findAccessibilityViolations(), name).toEqual([]);
          expect.soft(await findHorizontalScrollers(backOffice.page), name).toEqual([]);
        },
      });
    });
  }
}
