// Refuses code that works in the browser preview and fails on a phone.

const NOT_IN_HERMES = 'Hermes or React Native does not provide this.';

const UNSUPPORTED_VARIANTS = 'first|last|odd|even|focus-within';
const UNSUPPORTED_CLASSES = [
  'grid-cols-\\S+',
  'space-[xy]-\\S+',
  'divide-\\S+',
  'tabular-nums',
  'sticky',
  'overflow-(\\w-)?auto',
  '[wh]-fit',
  'whitespace-\\S+',
  'bg-gradient-\\S+',
  'shadow(-\\S+)?',
  'ring-\\S+',
  'tracking-\\S+',
  'truncate',
  'font-(medium|semibold|bold)',
].join('|');
const UNSUPPORTED_CLASS_PATTERN = `/(^|\\s)((${UNSUPPORTED_VARIANTS}):\\S+|(\\w+:)?(${UNSUPPORTED_CLASSES}))(\\s|$)/`;
const CLASS_MESSAGE =
  'This class has no effect, or a different one, on a phone.';

module.exports = {
  rules: {
    'no-restricted-globals': [
      'error',
      ...[
        'TextDecoder',
        'structuredClone',
        'crypto',
        'WebAssembly',
        'Iterator',
        'FinalizationRegistry',
        'document',
        'window',
      ].map(name => ({name, message: NOT_IN_HERMES})),
    ],
    'no-restricted-properties': [
      'error',
      {property: 'toSorted', message: NOT_IN_HERMES},
      {object: 'Array', property: 'fromAsync', message: NOT_IN_HERMES},
      {object: 'RegExp', property: 'escape', message: NOT_IN_HERMES},
      {object: 'Object', property: 'groupBy', message: NOT_IN_HERMES},
      {object: 'Map', property: 'groupBy', message: NOT_IN_HERMES},
      {object: 'AbortSignal', property: 'timeout', message: NOT_IN_HERMES},
      {object: 'AbortSignal', property: 'any', message: NOT_IN_HERMES},
      {object: 'signal', property: 'reason', message: NOT_IN_HERMES},
      {property: 'throwIfAborted', message: NOT_IN_HERMES},
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector: 'NewExpression[callee.name="URL"][arguments.length=2]',
        message: 'React Native resolves `new URL(path, base)` incorrectly.',
      },
      {
        selector:
          'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
        message:
          'Hermes has no iterator helpers. Spread the iterator into an array first.',
      },
      {
        selector: 'Literal[regex.flags=/v/]',
        message: 'Hermes has no `v` flag for regular expressions. Use `u`.',
      },
      {
        selector: `Literal[value=${UNSUPPORTED_CLASS_PATTERN}]`,
        message: CLASS_MESSAGE,
      },
      {
        selector: `TemplateElement[value.raw=${UNSUPPORTED_CLASS_PATTERN}]`,
        message: CLASS_MESSAGE,
      },
      // These are also ordinary words, so they are refused only in a class attribute.
      {
        selector:
          'JSXAttribute[name.name=/lassName$/] Literal[value=/(^|\\s)(grid|fixed|ring)(\\s|$)/]',
        message: CLASS_MESSAGE,
      },
      {
        selector:
          'JSXOpeningElement[name.name=/^(ActivityIndicator|Switch)$/] > JSXAttribute[name.name="aria-label"], JSXOpeningElement[name.name="Text"] > JSXAttribute[name.name="aria-live"]',
        message:
          'On a phone this component ignores the aria-* form. Use the accessibility* prop.',
      },
      {
        selector:
          'BinaryExpression[left.property.name="OS"][right.value="web"]',
        message:
          'src/ does not test for the web platform. Pass a stand-in from dev/.',
      },
    ],
  },
};
