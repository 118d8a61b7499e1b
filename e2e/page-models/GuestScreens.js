import { AppScreen } from './AppScreen.js';

/** The signed-out screens. */
export class GuestScreens extends AppScreen {
  get signInHeading() {
    return this.heading('Sign in');
  }

  async signIn({ email, password }) {
    await this.fill({ 'E-mail': email, Password: password });
    await this.button('Sign in').click();
  }

  async setUp({ storeName, displayName, email, password }) {
    await this.fill({
      'Store name': storeName,
      'Your name': displayName,
      'E-mail': email,
      Password: password,
    });
    await this.button('Create store').click();
  }

  async enterInvitationCode(code) {
    await this.field('Invitation code').fill(code);
    await this.button('Continue').click();
  }

  /** An e-mail that already has an account is asked for no name. */
  async join({ displayName, password }) {
    if (displayName) await this.field('Your name').fill(displayName);
    await this.field('Password').fill(password);
    await this.button('Join store').click();
  }

  async resetPassword({ code, password }) {
    if (code) await this.field('Reset code').fill(code);
    await this.field('New password').fill(password);
    await this.button('Change password').click();
  }
}
