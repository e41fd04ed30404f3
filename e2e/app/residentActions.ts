import type { Locator } from '@playwright/test';

import type { Phone } from '../support/phone';

export function getButton(phone: Phone, name: string | RegExp): Locator {
  return phone.page.getByRole('button', { name });
}

export function getHeading(phone: Phone, name: string | RegExp): Locator {
  return phone.page.getByRole('heading', { name });
}

export function openTab(phone: Phone, name: string): Promise<void> {
  return phone.page.getByRole('tab', { name }).click();
}

export function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView());
}
