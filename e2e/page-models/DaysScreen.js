import { readFile } from 'node:fs/promises';
import { StoreReportScreen } from './StoreReportScreen.js';

/** Past days, and the export that opens from it. */
export class DaysScreen extends StoreReportScreen {
  get chart() {
    return this.page.getByRole('img', { name: /^Profit for/ });
  }

  get bars() {
    return this.chart.locator('rect');
  }

  /** The period's `profit`, `totals` or `cashouts`, or each `person`. */
  part(name) {
    return this.byTestId(`period-${name}`);
  }

  /** The list draws only the days near the screen. */
  scrollToDays() {
    return this.button('Audit trail').evaluate((button) => button.scrollIntoView());
  }

  async printPeriod() {
    await this.button('Print, share or export').click();
    await this.confirm('Print');
    await this.confirm('Close');
    return this.page.frameLocator('#print-frame').locator('body');
  }

  async openExport() {
    await this.button('Print, share or export').click();
    await this.confirm('Export CSV');
  }

  /** Shares one of the files: `{ name, bytes }`. */
  async downloadCsv(records) {
    await this.page.getByRole('radio', { name: records }).click();
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.button('Share CSV').click(),
    ]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}
