import {formatPlaceName} from './placeName';

it.each([
  ['LAS PIN\u0303AS', 'Las Piñas'],
  ['STO .DOMINGO', 'Sto. Domingo'],
  ['SAN JOSE del Monte', 'San Jose del Monte'],
  ['CAGAYAN DE ORO', 'Cagayan de Oro'],
  ['DEL GALLEGO', 'Del Gallego'],
  ['LA PAZ', 'La Paz'],
  ['MIAG-AO', 'Miag-ao'],
  ["BROOKE'S POINT", "Brooke's Point"],
  ['MALAYBALAY(CANYAN)', 'Malaybalay (Canyan)'],
  ['POBLACION III', 'Poblacion III'],
  ['  santa   fe ', 'Santa Fe'],
  ['MacArthur', 'MacArthur'],
  ['Lapu-Lapu', 'Lapu-Lapu'],
])('formats %j as %j', (name, expected) => {
  expect(formatPlaceName(name)).toBe(expected);
  expect(formatPlaceName(expected)).toBe(expected);
});
