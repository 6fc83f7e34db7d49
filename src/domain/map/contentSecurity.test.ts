import {NO_IMAGES_DIRECTIVE, allowTileRequests} from './contentSecurity';

test.each([
  [
    'https://tiles.example.com/{z}/{x}/{y}.png?key=1',
    'https://tiles.example.com',
  ],
  [
    'https://{s}.tiles.example.com/{z}/{x}/{y}.png',
    'https://*.tiles.example.com',
  ],
  ['https://tile-{s}.example.com/{z}/{x}/{y}.png', 'https://*.example.com'],
  ['http://localhost:8080/{z}/{x}/{y}.png', 'http://localhost:8080'],
  ['data:image/gif;base64,R0lGOD', 'data:'],
])('allows only the origin of %s', (urlTemplate, expected) => {
  expect(allowTileRequests(NO_IMAGES_DIRECTIVE, urlTemplate)).toBe(
    `img-src ${expected}`,
  );
});

test.each([
  'tiles.example.com/{z}/{x}/{y}.png',
  'https://example.com; script-src */{z}',
  'https://example.com"><p>/{z}',
])('allows no image for the malformed template %s', urlTemplate => {
  expect(allowTileRequests(NO_IMAGES_DIRECTIVE, urlTemplate)).toBe(
    NO_IMAGES_DIRECTIVE,
  );
});
