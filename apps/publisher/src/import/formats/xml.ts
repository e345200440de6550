import { SaxesParser } from 'saxes';
import { UserError } from '../../cli/user-error';
import { decodeUtf8, getErrorMessage } from './input-file';

const MAX_ELEMENT_DEPTH = 100;

/** Element names have no namespace prefix, and `ancestors` ends with the parent's name. */
interface XmlVisitor {
  formatName: string;
  /** The element whose children are unescaped HTML. They are not visited, and their text counts as its own. */
  markupElement: string;
  onOpen(name: string, attributes: Record<string, string>, ancestors: readonly string[]): void;
  /** `text` is complete only for an element with no visited children. */
  onClose(name: string, text: string, ancestors: readonly string[]): void;
}

/** Visits the elements of an XML file in one pass. Every error becomes a UserError that names `filePath`. */
export function visitXmlElements(bytes: Uint8Array, filePath: string, visitor: XmlVisitor): void {
  const xml = decodeUtf8(bytes, filePath).trimStart();
  const parser = new SaxesParser();
  const ancestors: string[] = [];
  let text = '';

  parser.on('opentag', ({ name: qualifiedName, attributes }) => {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (!ancestors.includes(visitor.markupElement)) {
      text = '';
      visitor.onOpen(name, attributes, ancestors);
    }
    if (ancestors.push(name) > MAX_ELEMENT_DEPTH) parser.fail(`nested over ${MAX_ELEMENT_DEPTH} deep`);
  });
  parser.on('closetag', () => {
    const name = ancestors.pop() ?? '';
    if (!ancestors.includes(visitor.markupElement)) visitor.onClose(name, text.trim(), ancestors);
  });
  parser.on('text', (chunk) => (text += chunk));
  parser.on('cdata', (chunk) => (text += chunk));

  try {
    parser.write(xml).close();
  } catch (error) {
    if (error instanceof UserError) throw new UserError(`${filePath}, line ${parser.line}: ${error.message}`);
    throw new UserError(
      `${filePath}: not valid ${visitor.formatName} (${getErrorMessage(error)}). Export it again.`,
    );
  }
}
