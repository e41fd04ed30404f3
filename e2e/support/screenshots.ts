import type { Page } from '@playwright/test';
import path from 'node:path';

import type { StaffClient } from '../../dev/demo/staffClient';
import { OUTPUT_DIRECTORY } from '../../dev/scripts/paths';
import { test } from './fixtures';
import type { Phone, PhoneOptions } from './phone';
import type { TestServer } from './server';

const PHONE_VARIANTS = {
  'fr-light-390': { systemLanguage: 'fr', colorScheme: 'light', width: 390 },
  'en-dark-430': { systemLanguage: 'en', colorScheme: 'dark', width: 430 },
  'en-light-320': { systemLanguage: 'en', colorScheme: 'light', width: 320, height: 568 },
  'fr-dark-320-large': { systemLanguage: 'fr', colorScheme: 'dark', width: 320, fontScale: 2 },
} as const;

interface ScenarioContext {
  server: TestServer;
  staff: StaffClient;
  /** Opens a phone with the variant's language, colour scheme, screen size and text size. */
  openPhone: (options?: Partial<PhoneOptions>) => Promise<Phone>;
  /** Returns the text of the variant's language, for locators. */
  selectText: <Text>(french: Text, english: Text) => Text;
  captureScreen: (phone: Phone, name: string) => Promise<void>;
}

/** Writes .output/screenshots/`variantName`/`name`.png. */
export async function saveScreenshot(page: Page, variantName: string, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, 'screenshots', variantName, `${name}.png`),
    animations: 'disabled',
  });
}

/** Declares one run of `runScenario` for each phone variant. */
export function definePhoneScenario(
  title: string,
  runScenario: (context: ScenarioContext) => Promise<void>,
): void {
  for (const [variantName, variant] of Object.entries(PHONE_VARIANTS)) {
    test(`${title} (${variantName})`, ({ server, staff, openPhone }) =>
      runScenario({
        server,
        staff,
        openPhone: options => openPhone({ ...variant, ...options }),
        selectText: (french, english) => (variant.systemLanguage === 'fr' ? french : english),
        captureScreen: (phone, name) => saveScreenshot(phone.page, variantName, name),
      }));
  }
}
