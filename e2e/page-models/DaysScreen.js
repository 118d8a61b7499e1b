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

  /** Shares the Days, Shifts or Cashouts file: `{ name, bytes }`. */
  async downloadCsv(records) {
    await this.page.getByRole('radio', { name: records }).click();
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.button('Share CSV').click(),
    ]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}
