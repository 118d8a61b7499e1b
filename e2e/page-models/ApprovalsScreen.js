import { AppScreen } from './AppScreen.js';

export class ApprovalsScreen extends AppScreen {
  /** The pending cashout whose card holds `text`. */
  card(text) {
    return this.page.getByTestId('decision-card').filter({ hasText: text, visible: true });
  }

  approve(text) {
    return this.card(text).getByRole('button', { name: 'Approve' }).click();
  }

  async reject(text, reason = '') {
    await this.card(text).getByRole('button', { name: 'Reject' }).click();
    await this.field('Reason (optional)').fill(reason);
    await this.dialog.getByRole('button', { name: 'Reject' }).click();
  }
}
