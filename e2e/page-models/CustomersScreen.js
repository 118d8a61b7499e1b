import { AppScreen } from './AppScreen.js';

/** The list, and the detail and import that it opens. */
export class CustomersScreen extends AppScreen {
  get search() {
    return this.page.getByRole('searchbox', { name: 'Name or phone' });
  }

  get rows() {
    return this.byTestId('customer-row');
  }

  get totals() {
    return this.page.getByTestId('customer-totals');
  }

  get importCounts() {
    return this.page.getByTestId('import-counts');
  }

  get importProblems() {
    return this.page.getByTestId('import-problems');
  }

  get history() {
    return this.byTestId('cashout-row');
  }

  row(name) {
    return this.rows.filter({ hasText: name });
  }

  /** On the import screen: hands `content` to the file chooser that the button opens. */
  async chooseFile(name, content) {
    const choosing = this.page.waitForEvent('filechooser');
    await this.page.getByRole('button', { name: /^Choose a(nother)? file$/ }).click();
    await (
      await choosing
    ).setFiles({ name, mimeType: 'application/vnd.ms-excel', buffer: Buffer.from(content) });
  }

  async add(name, phone) {
    await this.button('Add customer').click();
    await this.fill({ Name: name, Phone: phone });
    await this.button('Add').click();
  }
}
