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

/** Appends `text` as one token, or as several if it joins keywords. Returns the last. */
function appendTokens(previous: Token, separator: string, text: string): Token {
  const startsWithDigit = text < 'A';
  const lowerText = startsWithDigit ? text : text.toLowerCase();
  let kind: TokenKind | undefined;
  if (startsWithDigit) {
    kind = text.includes('.') ? 'decimal' : 'integer';
  } else if (text !== 'sE' && text !== 'sW') {
    // In `15sE` the letters are a unit and a direction, not a quadrant.
    kind = KEYWORDS.get(lowerText);
  }

  if (!kind) {
    const prefix = (JOINED_WORD.exec(text) ??
      JOINED_NUMBER_WORD.exec(text) ??
      (isNumber(previous) ? NUMBER_SUFFIX.exec(text) : null))?.[0];
    if (prefix && text.length <= MAX_JOINED_LENGTH) {
      const head = appendTokens(previous, separator, prefix);
      return appendTokens(head, '', text.slice(prefix.length));
    }
  }

  const start = previous.end + separator.length;
  previous.next = {
    kind: kind ?? findMisspeltKeyword(lowerText) ?? 'word',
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

/** Splits normalized text into words and numbers, and returns the first token. */
export function tokenizeText(text: string): Token {
  const parts = text.split(TOKEN);
  const head = createBoundary(0, '');
  let last = head;
  for (let index = 1; index < parts.length; index += 2) {
    last = appendTokens(last, parts[index - 1] ?? '', parts[index] ?? '');
  }
  last.next = createBoundary(text.length, text.slice(last.end));
  last.next.previous = last;
  return head.next;
}
