import { AppScreen } from './AppScreen.js';

export class ReceiptScreen extends AppScreen {
  get slip() {
    return this.byTestId('receipt');
  }

  /** Any heading that tells staff to hand over cash. */
  get payPrompt() {
    return this.page.getByRole('heading', { name: /^Pay / });
  }

  get copyHeading() {
    return this.heading('Copy — do not pay again');
  }

  get savedAfterAll() {
    return this.heading('Saved after all');
  }

  get laterCashouts() {
    return this.page.getByTestId('later-cashouts');
  }

  /** Taps Print, and gives the document that went to the printer. */
  async print() {
    await this.button('Print').click();
    return this.page.locator('#print-frame').getAttribute('srcdoc');
  }

  async reverse(reason) {
    await this.button('Reverse cashout').click();
    await this.field('Reason').fill(reason);
    await this.button('Reverse').click();
  }
}
