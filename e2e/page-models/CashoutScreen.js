import { AppScreen } from './AppScreen.js';

export class CashoutScreen extends AppScreen {
  get amount() {
    return this.field('Amount');
  }

  get search() {
    return this.page.getByRole('searchbox', { name: 'Name or phone' });
  }

  get recentCustomers() {
    return this.page.getByRole('group', { name: 'Recent customers' }).getByRole('button');
  }

  get usualAmounts() {
    return this.page.getByRole('group', { name: 'Usual amounts' }).getByRole('button');
  }

  get customerToday() {
    return this.page.getByTestId('customer-today');
  }

  match(name) {
    return this.page
      .getByRole('group', { name: 'Matching customers' })
      .getByRole('button', { name: new RegExp(`^${name} `) });
  }

  type(name) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  async chooseCustomer(name) {
    await this.search.fill(name);
    await this.match(name).click();
  }

  /** Fills the form without confirming it. */
  async enter({ customer, type, amount, note, reason }) {
    if (customer) await this.chooseCustomer(customer);
    if (type) await this.type(type).click();
    if (amount) await this.amount.fill(amount);
    if (note) await this.field('Note (optional)').fill(note);
    if (reason) await this.field('Reason').fill(reason);
  }

  confirm() {
    return this.button('Confirm').click();
  }

  async confirmAndSave() {
    await this.confirm();
    await this.button('Save').click();
  }
}
