const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

const render = (value) => {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(render).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ESCAPES[character]);
};

/**
 * Tag for print templates. Every value is escaped, except the result of another `html` template.
 * Arrays are joined; null, undefined and false leave nothing.
 */
export const html = (strings, ...values) =>
  new Markup(strings.reduce((text, string, index) => text + render(values[index - 1]) + string));
