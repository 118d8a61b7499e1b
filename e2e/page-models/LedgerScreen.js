import { AppScreen } from './AppScreen.js';

export class LedgerScreen extends AppScreen {
  get rows() {
    return this.byTestId('cashout-row');
  }

  get subtotals() {
    return this.page.getByTestId('subtotals');
  }

  /** `filterBy('Type', 'Bonus')`. */
  async filterBy(name, option) {
    await this.page.getByRole('button', { name: `${name}: ` }).click();
    await this.page.getByRole('radio', { name: option, exact: true }).click();
  }

  async pickDate(date) {
    await this.button('Change date').click();
    await this.field('Date').fill(date);
    await this.button('Choose').click();
  }

  async find(receiptId) {
    await this.button('Find by cashout ID').click();
    await this.field('Cashout ID').fill(receiptId);
  }
}
