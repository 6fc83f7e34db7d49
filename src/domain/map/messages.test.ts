import {parseAppMessage, parsePageMessage} from './messages';

test('reads a valid message in each direction', () => {
  expect(parsePageMessage('{"type":"pointPressed","pointId":"a1"}')).toEqual({
    type: 'pointPressed',
    pointId: 'a1',
  });
  expect(parseAppMessage('{"type":"setTheme","theme":"dark"}')).toEqual({
    type: 'setTheme',
    theme: 'dark',
  });
});

test.each([
  ['text that is not JSON', 'ready'],
  ['JSON that is not an object', 'null'],
  ['an unknown type', '{"type":"navigate"}'],
  ['a missing field', '{"type":"pointPressed"}'],
  ['a message of the other direction', '{"type":"setTheme","theme":"dark"}'],
  [
    'a limit that is not a number',
    '{"type":"coincidentPointsPressed","bounds":{"south":"1","west":1,"north":1,"east":1}}',
  ],
  [
    'a limit that is not finite',
    '{"type":"coincidentPointsPressed","bounds":{"south":1e999,"west":1,"north":1,"east":1}}',
  ],
])('parsePageMessage rejects %s', (_description, text) => {
  expect(parsePageMessage(text)).toBeNull();
});

test('parseAppMessage rejects a position without a longitude', () => {
  expect(
    parseAppMessage('{"type":"setFix","fix":{"latitude":14,"accuracy":5}}'),
  ).toBeNull();
});
