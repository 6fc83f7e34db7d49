import {
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  type PDFObject,
  type PDFRawStream,
  decodePDFRawStream,
} from 'pdf-lib';

function readStream(stream: PDFObject | undefined): Buffer {
  return Buffer.from(decodePDFRawStream(stream as PDFRawStream).decode());
}

/** Reads the text, operators and fonts of a file from `createPdf`. It is not a general PDF reader. */
export async function readPdf(bytes: Uint8Array) {
  const document = await PDFDocument.load(bytes);
  const fontDictionary = document
    .getPage(0)
    .node.lookup(PDFName.Resources, PDFDict)
    .lookup(PDFName.Font, PDFDict);

  /** `characters` is keyed by glyph ID. */
  const readFont = (name: string) => {
    const font = fontDictionary.lookup(PDFName.of(name), PDFDict);
    const descriptor = font
      .lookup(PDFName.of('DescendantFonts'), PDFArray)
      .lookup(0, PDFDict)
      .lookup(PDFName.of('FontDescriptor'), PDFDict);
    const [, mappings = ''] = readStream(font.lookup(PDFName.of('ToUnicode')))
      .toString()
      .split('beginbfchar');
    return {
      file: readStream(descriptor.lookup(PDFName.of('FontFile2'))),
      characters: new Map(
        [...mappings.matchAll(/<(\w{4})> <(\w{4})>/g)].map(
          ([, id = '', code = '']) => [
            parseInt(id, 16),
            String.fromCharCode(parseInt(code, 16)),
          ],
        ),
      ),
    };
  };

  const characterMaps = new Map(
    fontDictionary
      .keys()
      .map(key => [key.asString(), readFont(key.decodeText()).characters]),
  );
  const pages = document.getPages().map(page => {
    const operators = page.node
      .lookup(PDFName.Contents, PDFArray)
      .asArray()
      .map(reference => readStream(document.context.lookup(reference)))
      .join('\n');
    const texts = [...operators.matchAll(/(\S+) \S+ Tf\n.*\n<(\w*)> Tj/g)].map(
      ([, fontKey = '', codes = '']) =>
        codes.replace(
          /\w{4}/g,
          id => characterMaps.get(fontKey)?.get(parseInt(id, 16)) ?? '\uFFFD',
        ),
    );
    return {size: page.getSize(), operators, texts};
  });
  return {pages, readFont};
}
