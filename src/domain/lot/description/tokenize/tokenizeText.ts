import {type Token, type TokenKind, isNumber} from './token';
import {KEYWORDS, NUMBER_WORDS, findMisspeltKeyword} from './vocabulary';

/** The capture group makes `split` alternate between separators and tokens. */
const TOKEN = /(\d+(?:\.\d+)?|[A-Za-z]+)/;

/** Matches the first of two words that have lost the space between them. */
const JOINED_WORD =
  /^(?:(?:thence|being|due|deg|min|sec)(?=(?:[nsew]|north|south|east|west|due)$)|(?:m|meters)(?=to|from)|(?:to|the)(?=point|corner|the)|point(?=of)|of(?=beg)|from(?=b))/i;

const NUMBER_WORD = `(?:${NUMBER_WORDS.replaceAll(' ', '|')})`;
/** Matches the first word of `fortyfour` or `sixhundred`. */
const JOINED_NUMBER_WORD = new RegExp(
  `^${NUMBER_WORD}(?=${NUMBER_WORD}+$)`,
  'i',
);

const MAX_JOINED_LENGTH = 30;

/** Matches a unit letter or a misread digit between a number and a keyword: `5Om`, `15sE`, `45 OOW`. */
const NUMBER_SUFFIX = /^(?:[oOIl]{1,2}(?=(?:[mMEW]|deg)$)|[dms](?=[EW]$))/;

function createBoundary(offset: number, separator: string): Token {
  const boundary: Token = {
    kind: 'boundary',
    text: '',
    lowerText: '',
    separator,
    startsLine: true,
    start: offset,
    end: offset,
    get previous() {
      return boundary;
    },
    get next() {
      return boundary;
    },
  };
  // The copy has writable links, which start out pointing at the fixed original.
  return {...boundary};
}

interface Word {
  kind: TokenKind;
  lowerText: string;
  /** The first word, if the text joins several. */
  prefix?: string;
}

function classifyWord(text: string): Word {
  const lowerText = text.toLowerCase();
  // In `15sE` the letters are a unit and a direction, not a quadrant.
  const kind =
    text === 'sE' || text === 'sW' ? undefined : KEYWORDS.get(lowerText);
  if (kind || text.length > MAX_JOINED_LENGTH) {
    return {kind: kind ?? 'word', lowerText};
  }
  return {
    kind: findMisspeltKeyword(lowerText) ?? 'word',
    lowerText,
    prefix: (JOINED_WORD.exec(text) ?? JOINED_NUMBER_WORD.exec(text))?.[0],
  };
}

function appendToken(
  previous: Token,
  separator: string,
  text: string,
  lowerText: string,
  kind: TokenKind,
): Token {
  const start = previous.end + separator.length;
  previous.next = {
    kind,
    text,
    lowerText,
    separator,
    startsLine:
      previous.kind === 'boundary' ||
      (separator !== ' ' && separator.includes('\n')),
    start,
    end: start + text.length,
    previous,
    next: previous.next,
  };
  return previous.next;
}

/** Appends `text` as one token, or as several if it joins words. Returns the last. `words` caches each spelling. */
function appendWord(
  previous: Token,
  separator: string,
  text: string,
  words: Map<string, Word>,
): Token {
  let word = words.get(text);
  if (!word) {
    word = classifyWord(text);
    words.set(text, word);
  }
  const prefix =
    word.prefix ??
    (word.kind === 'word' &&
      isNumber(previous) &&
      NUMBER_SUFFIX.exec(text)?.[0]);
  return prefix
    ? appendWord(
        appendWord(previous, separator, prefix, words),
        '',
        text.slice(prefix.length),
        words,
      )
    : appendToken(previous, separator, text, word.lowerText, word.kind);
}

/** Splits normalized text into words and numbers, and returns the first token. */
export function tokenizeText(text: string): Token {
  const parts = text.split(TOKEN);
  const words = new Map<string, Word>();
  const head = createBoundary(0, '');
  let last = head;
  for (let index = 1; index < parts.length; index += 2) {
    const separator = parts[index - 1] ?? '';
    const part = parts[index] ?? '';
    const startsWithDigit = part < 'A';
    last = startsWithDigit
      ? appendToken(
          last,
          separator,
          part,
          part,
          part.includes('.') ? 'decimal' : 'integer',
        )
      : appendWord(last, separator, part, words);
  }
  last.next = createBoundary(text.length, text.slice(last.end));
  last.next.previous = last;
  return head.next;
}
