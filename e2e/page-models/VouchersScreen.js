import { formatCode, normalizeCode } from '#core/codes';
import { AppScreen } from './AppScreen.js';

/** The manager's list of vouchers, and the screens of one voucher and of a batch. */
export class VouchersScreen extends AppScreen {
  static path = '/manage/vouchers';

  get outstanding() {
    return this.page.getByTestId('outstanding');
  }

  get qr() {
    return this.page.getByRole('img', { name: 'Voucher QR code' });
  }

  get rows() {
    return this.page.getByRole('button', { name: /^\w{4} \w{4} \w{4} / });
  }

  get batches() {
    return this.page.getByRole('button', { name: /^\d+ vouchers of / });
  }

  search(text) {
    return this.field('Any part of a code').fill(text);
  }

  row({ code }) {
    return this.rows.filter({ hasText: formatCode(code) });
  }

  /** A line that leads on, such as Receipt. */
  link(label) {
    return this.page.getByRole('button', { name: new RegExp(`^${label} `) });
  }

  async shownCode() {
    return normalizeCode(await this.byTestId('voucher-code').innerText());
  }

  async issue(amount, count = '1') {
    await this.button('Issue vouchers').click();
    await this.fill({ Amount: amount, 'How many': count });
    await this.button('Issue').click();
  }

  /** Taps a print button, and gives the document as a page of its own, laid out for paper. */
  async print(label = 'Print') {
    const frame = this.page.locator('#print-frame');
    await frame.evaluateAll((earlier) => earlier.forEach((element) => element.remove()));
    await this.button(label).click();
    const markup = await frame.getAttribute('srcdoc');
    const paper = await this.page.context().newPage();
    await paper.emulateMedia({ media: 'print' });
    await paper.setContent(markup);
    return paper;
  }
}
