import escapeHtml from 'escape-html';

/** The class is not exported, so only the `html` tag can create markup. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type Html = Markup;

type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (value instanceof Markup) return value.toString();
  return Array.isArray(value) ? value.map(renderValue).join('') : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated value except other `html` results. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Markup(
    literals.map((literal, index) => literal + renderValue(values[index])).join('')
  );
}
