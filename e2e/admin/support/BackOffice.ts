import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

type ChosenFile = string | { name: string; mimeType: string; buffer: Buffer };

/** Drives the back office by accessible names. Actions apply to the topmost dialog, if any. */
export class BackOffice {
  readonly dialog: Locator;
  private readonly scope: Locator;

  constructor(readonly page: Page) {
    this.dialog = page.getByRole('dialog').or(page.getByRole('alertdialog')).last();
    this.scope = page.locator('body').or(this.dialog).last();
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name?: string | RegExp): Locator {
    return this.scope.getByRole(role, { name, exact: true });
  }

  getByText(text: string | RegExp): Locator {
    return this.scope.getByText(text);
  }

  getField(label: string | RegExp): Locator {
    return this.scope.getByLabel(label, { exact: true });
  }

  getListItems(listName: string): Locator {
    return this.getByRole('list', listName).getByRole('listitem');
  }

  getTableRows(): Locator {
    return this.page.locator('tbody').getByRole('row');
  }

  async openSection(name: string): Promise<void> {
    await this.page.getByRole('navigation').getByRole('link', { name }).click();
  }

  async clickButton(name: string | RegExp): Promise<void> {
    await this.getByRole('button', name).first().click();
  }

  async selectSegment(name: string | RegExp): Promise<void> {
    await this.getByRole('radio', name).click();
  }

  async fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  async chooseFile(file: ChosenFile): Promise<void> {
    await this.scope.locator('input[type=file]').first().setInputFiles(file);
  }

  /** Clicks a dialog's button and waits until every dialog has closed. */
  async submitDialog(buttonName: string): Promise<void> {
    await this.dialog.getByRole('button', { name: buttonName, exact: true }).click();
    await expect(this.dialog).toBeHidden();
  }

  /** The banner's button and its confirmation have the same name. */
  async changeCrisisLevel(buttonName: string): Promise<void> {
    await this.clickButton(buttonName);
    await this.submitDialog(buttonName);
  }

  async waitUntilLoaded(): Promise<void> {
    await this.page.locator('body:has(main):not(:has([aria-busy=true]))').waitFor();
    await this.page.evaluate(() => document.fonts.ready);
  }

  async findAccessibilityViolations(): Promise<string[]> {
    await this.waitUntilLoaded();
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
  }
}
