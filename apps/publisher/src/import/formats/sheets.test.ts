import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { createWorkbook, previewFiles, previewValues } from '../../../../../test/support/import-files';
import { MAX_ROW_COUNT } from './worksheet';

const CLEAN_CSV = 'Enw,Name,Lat,Long\nTŵr y Dŵr,Water Tower,51.62,-3.94\n';
const EXPECTED_VALUES = [
  { 'title.cy': 'Tŵr y Dŵr', 'title.en': 'Water Tower', position: { lat: 51.62, lng: -3.94 } },
];

describe('CSV', () => {
  test.each([
    ['commas', CLEAN_CSV],
    [
      'a BOM, semicolons, decimal commas, a title and blank rows',
      '\uFEFFPlaces, 2024;;;\r\n;;;\r\nEnw;Name;Lledred;Hydred\r\n;;;\r\nTŵr y Dŵr;Water Tower;51,62;-3,94\r\n;;;\r\n',
    ],
    ['UTF-16 and tabs', Buffer.from(`\uFEFF${CLEAN_CSV.replaceAll(',', '\t')}`, 'utf16le')],
    ['a separator hint', `sep=,\n${CLEAN_CSV}`],
    ['invisible characters', CLEAN_CSV.replace('Water', '\u200BWater\u0007')],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    ['repeated headings', `${CLEAN_CSV}Enw,Name,Lat,Long\n`],
    ['spaces around cells', CLEAN_CSV.replaceAll(',', ' , ')],
  ])('reads a file with %s', async (_description, content) => {
    expect(await previewValues({ 'places.csv': content })).toEqual(EXPECTED_VALUES);
  });

  test('refuses Windows-1252 with the fix', async () => {
    const content = Buffer.from('Enw,Lat,Long\nGlan y Môr,51.62,-3.94', 'latin1');
    await expect(previewFiles({ 'places.csv': content })).rejects.toThrow(/row 2: .*not UTF-8.*CSV UTF-8/);
  });

  test.each(['T?r', 'T? Mawr', 'Hen d?', '?yn Bach', 'TÅµr'])('refuses the damaged name %s', async (name) => {
    const files = { 'places.csv': `Enw,Lat,Long\n${name},51.62,-3.94` };
    await expect(previewFiles(files)).rejects.toThrow(/row 2: .*lost a letter/);
  });

  test.each(["Why? It isn't? No.", 'See https://example.org/?page=1'])(
    'accepts the question marks in %s',
    async (text) => {
      const [values] = await previewValues({ 'places.csv': `Name,Lat,Long,Text\nQuay,51.62,-3.94,${text}` });
      expect(values['text.en']).toBe(text);
    },
  );

  test('makes each line of a text cell a paragraph', async () => {
    const [values] = await previewValues({
      'places.csv': 'Name,Lat,Long,Text\nQuay,51.62,-3.94,"One.\nTwo."',
    });
    expect(values['text.en']).toBe('One.\n\nTwo.');
  });

  test('reports every bad row at once', async () => {
    const content = 'Name,Lat,Long\nA,north,-3.94\nB,51.62,\n\nC,51,62,-3,94\nD,#REF!,-3.94\nE,,';
    await expect(previewFiles({ 'places.csv': content })).rejects.toThrow(
      /row 2: "north".*row 3: the longitude is missing.*row 5: the row has 5 cells.*row 6: .*#REF!.*row 7: "E" has no position/s,
    );
  });

  test('refuses a quotation mark that is never closed', async () => {
    const content = 'Name,Lat,Long\n"A,51.62,-3.94\nB,51.63,-3.94';
    await expect(previewFiles({ 'places.csv': content })).rejects.toThrow(/row 2: .*quotation marks/);
  });

  test('refuses a row whose two positions disagree', async () => {
    const content = 'Name,Lat,Long,Grid ref\nCastle,51.6205,3.9411,SS 6572 9308';
    await expect(previewFiles({ 'places.csv': content })).rejects.toThrow(/row 2: the positions .* km apart/);
  });

  test('says which columns and rows it leaves out', async () => {
    const { notes } = await previewFiles({
      'places.csv': 'Owner,Name,Lat,Long\nCadw,Quay,51.62,-3.94\nAsk the council,,,',
    });
    expect(notes).toEqual([
      expect.stringContaining('not imported: Owner'),
      expect.stringContaining('row 3: left out'),
    ]);
  });

  test('notes that a six-figure grid reference is coarse', async () => {
    const { notes } = await previewFiles({ 'places.csv': 'Name,Grid ref\nCastle,SS657930' });
    expect(notes).toEqual([expect.stringContaining('only exact to 100 m')]);
  });

  test('sorts rows by their Order column', async () => {
    const values = await previewValues({
      'places.csv': 'Trefn,Name,Lat,Long\n10,B,51.62,-3.94\n9,A,51.63,-3.94',
    });
    expect(values.map((point) => point['title.en'])).toEqual(['A', 'B']);
  });

  test('reads the route and places of a Google My Maps export', async () => {
    const content =
      'WKT,name,description\n"POINT (-3.94 51.62)",Quay,\n"LINESTRING (-3.94 51.62, -3.94 51.63)",Line 1,';
    expect(await previewFiles({ 'layer.csv': content })).toMatchObject({
      route: [{ lat: 51.62 }, { lat: 51.63 }],
      points: [{ values: { 'title.en': 'Quay', position: { lat: 51.62, lng: -3.94 } } }],
    });
  });

  test.each([
    ['no headings', 'Quay,51.62,-3.94', 'no row of headings'],
    ['only headings', 'Name,Lat,Long', 'no route and no places'],
    ['too many columns', `Name,Lat,Long${',Photo'.repeat(500)}\nA,51,-3`, 'limit of 500 columns'],
    ['an overlong cell', `Name,Lat,Long\n${'A'.repeat(15_001)},51,-3`, 'limit of 15000 characters'],
    ['no bytes', '', 'empty'],
    ['too many rows', `Name,Lat,Long\n${'A,51,-3\n'.repeat(MAX_ROW_COUNT + 1)}`, 'limit of 20000 rows'],
  ])('refuses a file with %s', async (_description, content, expectedMessage) => {
    await expect(previewFiles({ 'places.csv': content })).rejects.toThrow(expectedMessage);
  });
});

describe('XLSX', () => {
  const pointRows = [
    ['Our places'],
    [],
    ['Enw', 'Name', 'Lat', 'Long'],
    ['Tŵr y Dŵr', 'Water Tower', 51.62, -3.94],
  ];

  test('finds the sheet that lists places', async () => {
    const workbook = await createWorkbook({ 'Read me': [['Fill in the next sheet']], Places: pointRows });
    expect(await previewValues({ 'places.xlsx': workbook })).toEqual(EXPECTED_VALUES);
  });

  test('asks which sheet to read if several list places', async () => {
    const workbook = await createWorkbook({ Canal: pointRows, Docks: pointRows });
    await expect(previewFiles({ 'places.xlsx': workbook })).rejects.toThrow(/"Canal", "Docks".*--sheet/);
  });

  test('combines a Welsh sheet and an English sheet', async () => {
    const workbook = await createWorkbook({
      Cymraeg: [
        ['Enw', 'Lledred', 'Hydred'],
        ['Tŵr y Dŵr', 51.62, -3.94],
      ],
      English: [
        ['Name', 'Lat', 'Long'],
        ['Water Tower', 51.62, -3.94],
      ],
    });
    expect(await previewValues({ 'places.xlsx': workbook }, { sheetNames: ['cymraeg', 'English'] })).toEqual(
      EXPECTED_VALUES,
    );
  });

  test('names the sheet and row of a bad cell', async () => {
    const workbook = await createWorkbook({ Places: [...pointRows, ['Cei', 'Quay', 151.62, -3.94]] });
    await expect(previewFiles({ 'places.xlsx': workbook })).rejects.toThrow(
      'sheet "Places", row 5: latitude 151.62',
    );
  });

  test('refuses a sheet with a cell in its far corner', async () => {
    const entries = unzipSync(await createWorkbook({ Places: pointRows }));
    const farRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    const sheetXml = strFromU8(entries['xl/worksheets/sheet1.xml']).replace('</sheetData>', farRow);
    const workbook = zipSync({ ...entries, 'xl/worksheets/sheet1.xml': strToU8(sheetXml) });
    await expect(previewFiles({ 'places.xlsx': workbook })).rejects.toThrow(/XFD1048576.*limit/);
  });

  test('refuses a file that is not a workbook', async () => {
    await expect(previewFiles({ 'places.xlsx': CLEAN_CSV })).rejects.toThrow('cannot be unpacked');
  });
});
