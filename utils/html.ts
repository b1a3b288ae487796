import { DOCUMENT_STYLE } from "@/constants/document-style";

/** Markup in which all text is escaped. Create it with the `html` tag. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  if (value === false || value === null || value === undefined) return "";
  return escapeHtml(String(value));
}

/** A template tag that escapes each value, except nested `html` results. Lists are joined. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((text, index) => text + renderValue(values[index])).join(""));
}

export function renderDocument(title: string, body: Html): string {
  return html`<!DOCTYPE html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${new Html(`<style>${DOCUMENT_STYLE}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
