import { AppScreen } from './AppScreen.js';

export class HomeScreen extends AppScreen {
  get total() {
    return this.page.getByRole('button', { name: /^Cashouts paid/ });
  }

  get shiftCards() {
    return this.page.getByRole('button', { name: /^(My shift report|Finish your report)/ });
  }

  /** A card or tile by the start of its name, since counts and states follow it. */
  card(start) {
    return this.page.getByRole('button', { name: new RegExp(`^${start}`) });
  }
}
