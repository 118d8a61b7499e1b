import { AppScreen } from './AppScreen.js';

/** The store report, with the breakdown and the lock checklist that open from it. */
export class StoreReportScreen extends AppScreen {
  /** `figure('Profit', '$400.00')` in the hero. A figure that is not known reads `not known yet`. */
  figure(label, shown) {
    return this.page.getByRole('group', { name: `${label} ${shown}`, exact: true });
  }

  /** A line or row that opens something, by how its text starts. */
  row(start) {
    return this.page.getByRole('button').filter({ hasText: new RegExp(`^\\W*${start}`) });
  }

  /** A machine's or a shift's IN, OUT and net. */
  netRow(label, [inText, outText, netText]) {
    return this.field(`${label}: IN ${inText}, OUT ${outText}, net ${netText}`);
  }

  get badge() {
    return this.byTestId('sync-badge');
  }

  get inputs() {
    return this.page.getByRole('textbox');
  }

  get dateButton() {
    return this.page.getByRole('button', { name: 'Change date' });
  }

  notice(text) {
    return this.page.getByRole('status').filter({ hasText: text });
  }

  confirm(label) {
    return this.dialogButton(label).click();
  }

  async pickDate(date) {
    await this.field('Date').fill(date);
    await this.confirm('Choose');
  }

  /** Prints the Short or the Detailed sheet, and gives the body of what went to the printer. */
  async print(kind) {
    await this.button('Print, share or export').click();
    await this.page.getByRole('radio', { name: kind }).click();
    await this.confirm('Print');
    await this.confirm('Close');
    return this.page.frameLocator('#print-frame').locator('body');
  }
}
