import { expect, type Locator } from '@playwright/test';

import { DEMO_PASSWORD } from '../../dev/demo/accounts';
import type { ThemeKey } from '../../src/api/schema';
import { en } from '../../src/i18n/locales/en';
import type { Phone } from './phone';

/** Drives the report and agent screens of `phone`, whose language is that of `texts`. */
export class ReportScreens {
  readonly phone: Phone;
  readonly texts: typeof en;

  constructor(phone: Phone, texts = en) {
    this.phone = phone;
    this.texts = texts;
  }

  /** Excludes the screens lower in the stack, which stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.phone.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getControl(
    role: 'button' | 'radio' | 'switch' | 'tab' | 'textbox',
    name: string | RegExp,
  ): Locator {
    return this.phone.page.getByRole(role, { name, exact: true });
  }

  expectText(text: string | RegExp): Promise<void> {
    return expect(this.getText(text).first()).toBeVisible();
  }

  async pressButton(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.getControl('button', name).click();
    }
  }

  async openReportForm(): Promise<void> {
    await this.getControl('tab', this.texts.common.tabs.map).click();
    await this.pressButton(this.texts.map.report);
  }

  async chooseTheme(themeId: ThemeKey = 'natural'): Promise<void> {
    await this.getControl('radio', new RegExp(this.texts.vocabulary.reportTheme[themeId])).click();
    await this.pressButton(this.texts.common.continue);
  }

  async addPhoto(): Promise<void> {
    await this.pressButton(this.texts.reports.photo.camera);
    await expect(this.getControl('button', this.texts.reports.photo.enlarge)).toBeEnabled();
  }

  /** Leaves the form on its last step, with the pin at the phone's position. */
  async fillReport(note: string, themeId?: ThemeKey): Promise<void> {
    await this.openReportForm();
    await this.chooseTheme(themeId);
    await this.pressButton(this.texts.common.continue);
    await this.getControl('textbox', this.texts.reports.details.note).fill(note);
  }

  /** Ends on My reports. */
  async submitPhotoReport(note: string): Promise<void> {
    await this.fillReport(note);
    await this.addPhoto();
    await this.pressButton(
      this.texts.reports.form.submit,
      this.texts.reports.confirmation.openList,
    );
  }

  openAgentArea(): Promise<void> {
    return this.pressButton(this.texts.settings.title, /agent/i);
  }

  async submitSignIn(identifier = 'agent.berre', password = DEMO_PASSWORD): Promise<void> {
    const { signIn } = this.texts.agent;
    await this.getControl('textbox', signIn.identifier).fill(identifier);
    await this.getControl('textbox', signIn.password).fill(password);
    await this.pressButton(signIn.submit);
  }

  async signIn(identifier?: string): Promise<void> {
    await this.openAgentArea();
    await this.submitSignIn(identifier);
  }

  async selectOption(fieldLabel: string, option: string | RegExp): Promise<void> {
    await this.pressButton(new RegExp(`^${fieldLabel}`));
    await this.getControl('radio', option).click();
  }

  /** Publishes the event in the editor. The server stores it, and the phone gets no response. */
  async publishWithLostResponse(): Promise<void> {
    const { agent } = this.texts;
    await this.phone.page.route(
      '**/staff/municipalities/*/events',
      route => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
    await this.pressButton(agent.editor.submit, agent.publication.alert.notifyingConfirm);
    await this.expectText(agent.errors.unreachable);
  }

  /** Fills in a severity 4 gas leak. */
  async fillEvent(): Promise<void> {
    const { agent, vocabulary } = this.texts;
    await this.pressButton(agent.events.create);
    await this.getControl('radio', vocabulary.category.technological).click();
    await this.getControl('radio', vocabulary.severity[4]).click();
    await this.getControl('textbox', agent.editor.titleFr).fill(
      'Fuite de gaz sur le site industriel',
    );
    await this.selectOption(agent.editor.instruction, vocabulary.instruction.shelterIndoors);
    await this.getControl('textbox', agent.editor.descriptionFr).fill(
      'Un nuage se déplace vers le sud.',
    );
    await this.pressButton(agent.editor.useCenter);
  }
}
