import {parsePointTable} from './table';

it.each([
  [
    'Windows-1252',
    Buffer.from('ID,E,N\nPiñas,1,2', 'latin1').toString(),
    'CSV UTF-8',
  ],
  ['UTF-16', Buffer.from('ID,E,N\nA,1,2', 'utf16le').toString(), 'CSV UTF-8'],
  ['no content', '', 'row of column names'],
  ['no header', 'BLLM 1,497495.895,1597685.402', 'first line: “P,N,E,Z,D”'],
  ['no header and semicolons', '1;1597685,4;497495,8', '“P;N;E;Z;D”'],
  ['no header and tabs', '1\t1597685.4\t497495.8', 'a tab for each comma'],
  ['no header and spaces', '1 1597685.4 497495.8', 'Spaces cannot separate'],
  [
    'no header and angles',
    'A,14.447553,120.976774',
    '“Point,Latitude,Longitude”',
  ],
  ['no header and a point named P', 'P,1597685.4,497495.8,9,D', 'No row names'],
  ['columns in feet', 'ID,Northing (ft),Easting (ft)\nA,1,2', 'in metres'],
  ['two zones', 'ID,E (Zone 3),N (Zone 4)\nA,1,2', 'datums or zones'],
  ['only a header', 'ID,E,N\n,,\n', 'no points'],
  ['no ID column', 'Easting,Northing\n1,2', 'monument ID'],
  ['half a pair', 'ID,Easting,Latitude\nA,1,2', '“Northing”'],
  ['WGS84 columns', 'ID,Zone,WGS84 Lat,WGS84 Long\nA,3,1,2', 'WGS84'],
  ['UTM columns', 'ID,Zone,UTM Easting,UTM Northing\nA,51,1,2', 'UTM'],
  ['two eastings', 'ID,E (PRS92),E (Luzon 1911),N\nA,1,2,3', 'same thing'],
  ['two datums', 'ID,E (PRS92),N (Luzon 1911)\nA,1,2', 'different datums'],
  [
    'a WGS84 title',
    'GNSS control on WGS84\nID,Lat,Lon\nA,14.5,121.2',
    'Line 1: WGS84',
  ],
  ['a zone I-A title', 'PTM Zone I-A\nID,E,N\nA,1,2', 'Line 1: Zone I-A'],
  ['a UTM footer', 'ID,E,N\nA,1,2\nProjection: UTM 51N', 'Line 3: UTM'],
  ['UTM above its header', ',UTM,\nID,E,N\nA,1,2', 'UTM'],
  ['UTM below its header', 'ID,E,N\n,UTM,UTM\nA,1,2', 'UTM'],
  [
    'a section in another zone',
    'ID,E,N\nA,1,2\nZone V\nB,1,2',
    'changes at line 3',
  ],
  [
    'a second column order',
    'ID,E,N\nA,1,2\nID,N,E\nB,2,1',
    'Line 3 starts a table',
  ],
  [
    'a second table on UTM',
    'ID,East,North\nA,1,2\nID,UTM East,UTM North\nB,1,2',
    'Line 3 starts a table',
  ],
  ['X and Y that fit both orders', 'ID,X,Y\nA,782000,567000', 'Rename X and Y'],
  [
    'packed DMS',
    'ID,Lat (DMS),Lon (DMS)\nA,14.2651,120.5836',
    'single numbers',
  ],
  [
    'minutes apart from their degrees',
    'ID,Lat,Lon,Town,Lat Min,Lon Min\nA,14,120,Imus,26,58',
    'whole degrees',
  ],
  ['too many columns', `ID,E,N${','.repeat(300)}\nA,1,2`, '300 columns'],
  ['an unclosed quote', 'ID,E,N\nA,1,2\n"B,1,2\nC,1,2', 'Line 3'],
  ['too many rows', `ID,E,N\n${'A,1,2\n'.repeat(200_001)}`, '200,000 rows'],
])('names the cause for a file with %s', (_name, text, expectedMessage) => {
  expect(parsePointTable(text)).toEqual({
    error: expect.stringContaining(expectedMessage),
  });
});

it('prefers the most specific header and lists the unused ones', () => {
  expect(
    parsePointTable('ID,Station,N,E,Ellipsoidal Height\n1,A,2,3,4'),
  ).toMatchObject({
    value: {
      indexByField: {monumentId: 1, northing: 2, easting: 3},
      ignoredHeaders: ['ID', 'Ellipsoidal Height'],
    },
  });
});

it('counts title rows, empty rows and quoted line breaks in line numbers', () => {
  const text = `Control list\r\n\r\nID,E,N\r\n"A\r\nB",1,2${'\r\n'.repeat(70)}C,1,2`;
  expect(parsePointTable(text)).toMatchObject({
    value: {rows: [{lineNumber: 4}, {lineNumber: 75}]},
  });
});
