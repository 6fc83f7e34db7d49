import {type PDFDocument, type PDFFont, PDFHexString} from 'pdf-lib';

interface Glyph {
  /** The glyph's ID in the subset, as hexadecimal digits. */
  code: string;
  /** Em. */
  width: number;
}

/** OpenType features that do nothing to a single character, but take time to load. */
const DISABLED_FEATURES = Object.fromEntries(
  'calt ccmp clig dnom frac kern liga locl mark mkmk numr'
    .split(' ')
    .map(tag => [tag, false]),
);

/** The code of glyph 0, which a font draws for a character that it lacks. */
const MISSING_GLYPH_CODE = '0000';

/** Emoji, their modifiers and combining marks: a name reads the same without them. */
const OMISSIBLE_CHARACTER = /[\p{So}\p{Sk}\p{M}\p{Cf}]/u;

/**
 * An embedded font that encodes each character once. pdf-lib shapes every
 * string that it draws or measures, which takes Hermes seconds for a long
 * table, and whose ligatures would turn a name's `->` into an arrow.
 */
export class CachedFont {
  readonly embeddedFont: PDFFont;
  private readonly glyphs = new Map<string, Glyph>();

  private constructor(embeddedFont: PDFFont) {
    this.embeddedFont = embeddedFont;
  }

  static async embedFont(
    document: PDFDocument,
    bytes: Uint8Array,
  ): Promise<CachedFont> {
    return new CachedFont(
      await document.embedFont(bytes, {
        subset: true,
        features: DISABLED_FEATURES,
      }),
    );
  }

  /** `width` is in em. */
  encodeText(text: string): {codes: PDFHexString; width: number} {
    let codes = '';
    let width = 0;
    for (const character of text) {
      const glyph = this.glyphs.get(character) ?? this.loadGlyph(character);
      codes += glyph.code;
      width += glyph.width;
    }
    return {codes: PDFHexString.of(codes), width};
  }

  private loadGlyph(character: string): Glyph {
    const ownGlyph = this.encodeCharacter(character);
    const glyph =
      ownGlyph.code === MISSING_GLYPH_CODE
        ? this.encodeCharacter(OMISSIBLE_CHARACTER.test(character) ? '' : '?')
        : ownGlyph;
    this.glyphs.set(character, glyph);
    return glyph;
  }

  private encodeCharacter(character: string): Glyph {
    return {
      code: this.embeddedFont.encodeText(character).asString(),
      width: this.embeddedFont.widthOfTextAtSize(character, 1),
    };
  }
}
