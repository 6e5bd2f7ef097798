/** Markup that is safe as it is. Any other value in an `html` template is escaped. */
export interface Html {
  markup: string;
}

export type Content = Html | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(render).join('');
  if (typeof content === 'object') return content.markup;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function html(parts: TemplateStringsArray, ...contents: Content[]): Html {
  return { markup: parts.map((part, index) => part + render(contents[index])).join('') };
}

export function section(title: string, ...contents: Content[]): Html {
  return html`<section>
    <h2>${title}</h2>
    ${contents}
  </section>`;
}

export function note(text: Content): Html {
  return html`<p class="note">${text}</p>`;
}

export function table(headings: string[], rows: Content[][]): Html {
  return html`<table>
    <tr>
      ${headings.map((heading) => html`<th>${heading}</th>`)}
    </tr>
    ${rows.map(
      (cells) =>
        html`<tr>
          ${cells.map((cell) => html`<td>${cell}</td>`)}
        </tr>`,
    )}
  </table>`;
}
