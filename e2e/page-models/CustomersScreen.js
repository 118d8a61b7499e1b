import { AppScreen } from './AppScreen.js';

/** The list, and the detail that it opens. */
export class CustomersScreen extends AppScreen {
  get search() {
    return this.page.getByRole('searchbox', { name: 'Name or phone' });
  }

  get rows() {
    return this.page.getByTestId('customer-row').filter({ visible: true });
  }

  get totals() {
    return this.page.getByTestId('customer-totals');
  }

  get history() {
    return this.page.getByTestId('cashout-row').filter({ visible: true });
  }

  row(name) {
    return this.rows.filter({ hasText: name });
  }

  async add(name, phone) {
    await this.button('Add customer').click();
    await this.fill({ Name: name, Phone: phone });
    await this.button('Add').click();
  }
}
