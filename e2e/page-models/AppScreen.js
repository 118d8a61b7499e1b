const VISIBLE = { visible: true };

/** The locators that every screen shares. Screens lower in the stack stay in the page, hidden, and never match. */
export class AppScreen {
  constructor(page) {
    this.page = page;
  }

  #role(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.#role('button', name);
  }

  heading(name) {
    return this.#role('heading', name);
  }

  tab(name) {
    return this.#role('tab', name);
  }

  field(label) {
    return this.page.getByLabel(label, { exact: true }).filter(VISIBLE);
  }

  /** A whole text, or a RegExp for a part of one. */
  text(text) {
    return this.page.getByText(text, { exact: true }).filter(VISIBLE);
  }

  /** An error that stays on the screen and contains `text`. */
  alert(text) {
    return this.page.getByRole('alert').filter({ hasText: text });
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  dialogButton(name) {
    return this.dialog.getByRole('button', { name, exact: true });
  }

  byTestId(id) {
    return this.page.getByTestId(id).filter(VISIBLE);
  }

  /** Types into fields by label: `fill({ Name: 'Dana Ruiz' })`. */
  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }
}
