import { AppScreen } from './AppScreen.js';

const FIGURES = ['IN 1', 'IN 2', 'OUT 1', 'OUT 2'];

export class ShiftReportScreen extends AppScreen {
  get payout() {
    return this.byTestId('shift-payout');
  }

  get final() {
    return this.byTestId('shift-final');
  }

  get badge() {
    return this.byTestId('sync-badge');
  }

  get drawer() {
    return this.byTestId('drawer');
  }

  get inputs() {
    return this.page.getByRole('textbox');
  }

  /** The header's button, which names the report's date: `Thursday, March 4`. */
  date(longDate) {
    return this.button(`${longDate}. Change the date`);
  }

  machine(label) {
    return this.page.getByRole('group', { name: label, exact: true });
  }

  /** Only the cards near the screen are drawn, so this goes down the list until it comes to that one. */
  async scrollToMachine(label) {
    // Found and scrolled to in one step, or the last scroll could take the card away in between.
    const scrollNearer = (cards, wanted) => {
      const found = cards.find((card) => card.ariaLabel === wanted);
      (found ?? cards.at(-1))?.scrollIntoView({ block: found ? 'center' : 'start' });
      return Boolean(found);
    };
    while (!(await this.page.getByRole('group').evaluateAll(scrollNearer, label)));
  }

  /** `progress('31 of 40')`, above the machines. */
  progress(count) {
    return this.button(`${count} machines read. Go to the next gap`).first();
  }

  /** The lines of a draft that the server refused. */
  get refusedLines() {
    return this.page.getByRole('list', { name: 'Kept on this phone' }).getByRole('listitem');
  }

  fillMachine(label, texts) {
    return this.fill(Object.fromEntries(texts.map((text, index) => [`${label} ${FIGURES[index]}`, text])));
  }

  async pickDate(date) {
    await this.dialog.getByLabel('Date', { exact: true }).fill(date);
    await this.dialogButton('Choose').click();
  }

  /** `keep('Start', 'This phone')` in the dialog of a conflict. */
  keep(field, phone) {
    return this.dialog.getByRole('radiogroup', { name: field }).getByRole('radio', { name: phone }).click();
  }

  async submit() {
    await this.button('Submit').click();
    await this.dialogButton('Submit').click();
  }
}
