// What documents are built from. Every value in an `html` template is text unless it is markup.
import escapeHtml from 'escape-html';

/** `parts` are finished HTML, or `{ photoUrl, alt }` for the renderer to turn into a picture. */
class Markup {
  constructor(parts) {
    this.parts = parts;
  }
}

const isBlank = (value) => value === undefined || value === null || value === false;

function partsOf(value) {
  if (value instanceof Markup) return value.parts;
  if (Array.isArray(value)) return value.flatMap(partsOf);
  return isBlank(value) ? [] : [escapeHtml(value)];
}

export const html = (strings, ...values) =>
  new Markup(strings.flatMap((string, index) => [string, ...partsOf(values[index])]));

export const section = (heading, ...content) =>
  html`<h2>${heading}</h2>
    ${content}`;

export const remark = (text) => html`<p class="muted">${text}</p>`;

/** A user's words keep their line breaks and their direction. */
export const typed = (text) => text && html`<bdi class="typed">${text}</bdi>`;

export const photos = (urls, alt) => new Markup(urls.map((photoUrl) => ({ photoUrl, alt })));

/** `{ label: value }`, leaving out what has no value. */
export function facts(values) {
  const known = Object.entries(values).filter(([, value]) => !isBlank(value));
  const rows = known.map(
    ([label, value]) =>
      html`<dt>${label}</dt>
        <dd>${value}</dd>`,
  );
  return html`<dl>${rows}</dl>`;
}

/** `rows` and `total` are `{ heading: value }`. The `figures` columns are set to the right. */
export function table(rows, { figures = [], total, whenEmpty = 'None.' } = {}) {
  if (rows.length === 0) return remark(whenEmpty);
  const headings = Object.keys(rows[0]);
  const kindOf = (heading) => (figures.includes(heading) ? 'figure' : 'words');
  const head = headings.map((heading) => html`<th class="${kindOf(heading)}">${heading}</th>`);
  const cells = (row) => headings.map((key) => html`<td class="${kindOf(key)}">${row[key]}</td>`);
  const line = (content, kind) =>
    html`<tr class="${kind}">
      ${content}
    </tr>`;
  // A tfoot would repeat the total on every printed page.
  const body = [rows.map((row) => line(cells(row))), total && line(cells(total), 'total')];
  return html`<table>
    <thead>
      ${line(head)}
    </thead>
    <tbody>
      ${body}
    </tbody>
  </table>`;
}
