import { AppScreen } from './AppScreen.js';

export class ScannerScreen extends AppScreen {
  static path = '/scan';

  /** The amount, status and code of the voucher that is ready to be paid. */
  get voucher() {
    return this.page.getByRole('status', { name: 'Voucher', exact: true });
  }

  get aiming() {
    return this.text('Point at the voucher’s QR code');
  }

  async typeCode(text) {
    await this.button('Enter a code by hand').click();
    await this.fill({ 'Voucher code': text });
    await this.button('Look up').click();
  }

  async confirmAndSave() {
    await this.button('Confirm').click();
    await this.button('Save').click();
  }
}
