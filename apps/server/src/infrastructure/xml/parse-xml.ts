import { ParseOption, XmlDocument, XmlElement } from 'libxml2-wasm';

const WHITESPACE_BYTES = Buffer.from(' \t\r\n');

function listChildElements(element: XmlElement): XmlElement[] {
  const children: XmlElement[] = [];
  for (let node = element.firstChild; node !== null; node = node.next) {
    if (node instanceof XmlElement) {
      children.push(node);
    }
  }
  return children;
}

function convertLeaf(element: XmlElement): unknown {
  const text = element.content.trim();
  const attributes = element.attrs.map(({ name, value }) => [`@${name}`, value]);
  return attributes.length === 0 ? text : { ...Object.fromEntries(attributes), '#text': text };
}

function convertElement(element: XmlElement, listNames: string[]): unknown {
  const children = listChildElements(element);
  if (children.length === 0) {
    return convertLeaf(element);
  }
  return Object.fromEntries(
    Array.from(
      Map.groupBy(children, ({ name }) => name),
      ([name, elements]) => {
        const values = elements.map((child) => convertElement(child, listNames));
        return [name, values.length > 1 || listNames.includes(name) ? values : values[0]];
      },
    ),
  );
}

/**
 * Parses `content` in the encoding that it declares. Call it from a worker task.
 *
 * An element with children becomes an object keyed by their local names, with an array for each
 * name that repeats or is in `listNames`. Any other element becomes its trimmed text or, if it has
 * attributes, an object with `#text` and an `@name` per attribute.
 */
export function parseXml(content: Uint8Array, listNames: string[]): unknown {
  // XML allows nothing before the declaration, but some exports start with an empty line.
  const startIndex = content.findIndex((byte) => !WHITESPACE_BYTES.includes(byte));
  using document = XmlDocument.fromBuffer(content.subarray(startIndex), {
    option: ParseOption.XML_PARSE_NO_XXE | ParseOption.XML_PARSE_NONET,
  });
  // A DTD is the only way to declare entities that expand.
  if (document.dtd !== null) {
    throw new Error('The XML document has a DTD');
  }
  return { [document.root.name]: convertElement(document.root, listNames) };
}
