import { AppScreen } from './AppScreen.js';

/** Manage, and the machine, staff and store screens under it. */
export class ManageScreens extends AppScreen {
  /** A row or card by a part of its name. */
  row(part) {
    return this.page.getByRole('button', { name: part });
  }

  get machines() {
    return this.page.getByTestId('machine');
  }

  get invitationCode() {
    return this.page.getByTestId('invitation-code');
  }

  confirm(label) {
    return this.dialogButton(label).click();
  }

  async addMachine(name) {
    await this.button('Add machines').click();
    await this.fill({ Name: name });
    await this.confirm('Add');
  }

  async addRun(first, last) {
    await this.button('Add machines').click();
    await this.page.getByRole('checkbox', { name: 'Add a numbered run' }).click();
    await this.fill({ 'First number': first, 'Last number': last });
    await this.confirm('Add');
  }

  async editMachine(label, { name, active }) {
    await this.machines.filter({ has: this.text(label) }).click();
    if (name) await this.fill({ Name: name });
    if (active !== undefined) await this.page.getByRole('checkbox', { name: 'Active' }).setChecked(active);
    await this.confirm('Save');
    await this.dialog.waitFor({ state: 'hidden' });
  }

  async invite(email, role = 'Staff') {
    await this.button('Invite by e-mail').click();
    await this.fill({ 'E-mail': email });
    await this.page.getByRole('radio', { name: role }).click();
    await this.confirm('Invite');
  }

  /** On a staff member's screen: takes an action and confirms it. */
  async act(title) {
    await this.row(new RegExp(`^${title}`)).click();
    await this.confirm(title);
    await this.dialog.waitFor({ state: 'hidden' });
  }

  async chooseTimezone(typed, name) {
    await this.row(/^Timezone/).click();
    await this.field('Search by city').fill(typed);
    await this.page.getByRole('radio', { name }).click();
  }
}
