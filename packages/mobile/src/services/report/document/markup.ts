// Template tags that build HTML and SVG. They escape every interpolated string,
// so the user's text cannot become markup.
import escapeHtml from 'escape-html';

/** Source text that is safe to insert as it is. */
export class Markup {
  constructor(readonly source: string) {}
}

/** A number is a coordinate, and is rounded. False and nullish values give nothing. */
export type Content =
  Markup | string | number | false | null | undefined | Content[];

function serializeContent(content: Content): string {
  if (content instanceof Markup) {
    return content.source;
  }
  if (Array.isArray(content)) {
    return content.map(serializeContent).join('');
  }
  return typeof content === 'number'
    ? String(Math.round(content * 100) / 100)
    : escapeHtml(content || '');
}

export function html(
  parts: TemplateStringsArray,
  ...values: Content[]
): Markup {
  return new Markup(
    parts.map((part, index) => part + serializeContent(values[index])).join('')
  );
}

/** Prettier does not reflow templates with this name, as it does `html`. */
export const svg = html;
