import { parseMarkdown, type TextBlock, type TextSpan } from '@trails/content/markdown';
import { html, type Html } from '@trails/html';

function renderSpan({ text, isBold, isItalic, url }: TextSpan): Html {
  let markup = html`${text.split('\n').map((line, index) => [index > 0 && html`<br />`, line])}`;
  if (isBold) markup = html`<strong>${markup}</strong>`;
  if (isItalic) markup = html`<em>${markup}</em>`;
  return url ? html`<a href="${url}">${markup}</a>` : markup;
}

function renderBlock(block: TextBlock): Html {
  switch (block.type) {
    case 'paragraph':
      return html`<p>${block.spans.map(renderSpan)}</p>`;
    case 'heading':
      return html`<h2>${block.spans.map(renderSpan)}</h2>`;
    case 'quote':
      return html`<blockquote>${block.spans.map(renderSpan)}</blockquote>`;
    case 'list': {
      const items = block.items.map((spans) => html`<li>${spans.map(renderSpan)}</li>`);
      return block.firstNumber === null
        ? html`<ul>
            ${items}
          </ul>`
        : html`<ol start="${block.firstNumber}">
            ${items}
          </ol>`;
    }
  }
}

export function renderMarkdown(markdown: string): Html[] {
  return parseMarkdown(markdown).map(renderBlock);
}
