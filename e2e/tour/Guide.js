import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { englishOn, switchLanguage } from '../fixtures/spanish.js';
import { setFontScale } from './largeText.js';
import { findLayoutFaults } from './layoutFaults.js';

/** Leads a phone from stop to stop in English, and inspects what it shows at each in English and in Spanish. */
export class Guide {
  constructor(phone) {
    this.phone = phone;
    this.page = phone.page;
  }

  /** Opens a link. `shown` is a text, or a part of one, that is there once the screen has its data. */
  async visit(path, shown) {
    await this.phone.goTo(path);
    await this.look(shown);
  }

  tap(name) {
    return this.page.getByRole('button', { name }).last().click();
  }

  /** Opens a dialog by its button, inspects it and closes it. */
  async peek(buttonName, shown) {
    await this.tap(buttonName);
    await expect(this.phone.dialog).toBeVisible();
    await this.look(shown);
    await this.closeDialog();
  }

  async closeDialog() {
    await this.page.keyboard.press('Escape');
    await expect(this.phone.dialog).toBeHidden();
  }

  async look(shown) {
    await expect(this.page.getByText(shown).filter({ visible: true }).first()).toBeVisible();
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
    await this.inspect(`${new URL(this.page.url()).pathname} showing “${shown}”`);
  }

  async inspect(where) {
    await this.#checkLayout(where);
    await switchLanguage(this.page, 'es');
    const inSpanish = `${where}, in Spanish`;
    await this.#checkBarriers(inSpanish);
    expect.soft(await englishOn(this.page), inSpanish).toEqual([]);
    await this.#checkLayout(inSpanish, process.env.TOUR_PICTURES);
    await switchLanguage(this.page, 'en');
  }

  // Both languages draw the same elements, so the slowest check runs in one.
  async #checkBarriers(where) {
    // Without the legacy mode, each check opens a second page.
    const axe = new AxeBuilder({ page: this.page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const barriers = (await axe.analyze()).violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    expect.soft(barriers, where).toEqual([]);
  }

  async #checkLayout(where, pictureFolder) {
    for (const scale of [2, 1]) {
      await setFontScale(this.page, scale);
      const view = `${where}, with ${scale * 100}% text`;
      expect.soft(await this.page.evaluate(findLayoutFaults), view).toEqual([]);
      if (pictureFolder)
        await this.page.screenshot({ path: `${pictureFolder}/${view.match(/\w+/g).join('-')}.png` });
    }
  }
}
