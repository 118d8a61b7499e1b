import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import { workbookOf } from '#server/testing/customerLists.js';
import { readList } from './readList.js';

const read = (file) => readList(Buffer.from(file));
const peopleIn = async (file) => {
  const { customers, problems } = await read(file);
  assert.deepEqual(problems, []);
  return customers.map(({ name, phone }) => [name, phone]);
};
const problemsIn = async (file) => (await read(file)).problems.map(({ row, message }) => [row, message]);

const CLEAN = [
  ['José Peña', '5552013344'],
  ['Lee, Ann', '07700900123'],
  ['Pat "Red" O’Neil; Jr', '16465550122'],
];

test('every separator, line end, mark, title and column order gives the same customers', async () => {
  const layouts = [
    [['Name', 'Phone'], ...CLEAN],
    [
      ['Customers, March; all of them'],
      [],
      ['', ''],
      ['NAME', 'phone'],
      CLEAN[0],
      ['', ''],
      ...CLEAN.slice(1),
      [],
    ],
    [['', 'Teléfono', 'City', ' Nombre '], ...CLEAN.map(([name, phone]) => ['', phone, 'Austin, TX', name])],
  ];
  for (const rows of layouts) {
    assert.deepEqual(await peopleIn(workbookOf({ About: [['Our list']], List: rows })), CLEAN);
    for (const delimiter of [',', ';', '\t'])
      for (const lineEnd of ['\n', '\r\n', '\r'])
        for (const bom of [true, false]) {
          const file = stringify(rows, { delimiter, record_delimiter: lineEnd, bom });
          assert.deepEqual(await peopleIn(file), CLEAN, JSON.stringify(file));
        }
  }
});

test('usual headings are read in English and Spanish', async () => {
  const files = [
    `Customer,Mobile\nAna Soto,5550100${'\r\n,'.repeat(1_000_000)}`,
    'Customer ID,Customer Name,Cell Phone #\n7,Ana Soto,5550100',
    'Customer,Customer’s name,Client phone (home)\n7,Ana Soto,5550100',
    'last_name,first_name,Cell\nSoto,Ana,5550100',
    'Customer #,First Name,Customer Surname,Phone Number\n7,Ana,Soto,5550100',
    'Name,First name,Last name,Tel.\nAna Soto,Ana,Soto,5550100',
    'Apellidos,Nombre,Número de teléfono\nSoto,Ana,5550100',
    'Nombre,Apellido 1,Apellido 2,Móvil\nAna,Soto,,5550100',
    'Nombre del cliente;Celular\nAna Soto;5550100',
    'Name, Phone, Mobile\n"Ana Soto", n/a, "5550100"',
    'sep=;\nName;Phone\nName;Phone\nAna Soto;5550100;unheaded',
  ];
  for (const file of files) assert.deepEqual(await peopleIn(file), [['Ana Soto', '5550100']], file);
});

test('a phone is read with punctuation, or stored as a number', async () => {
  const typed = [
    '(555) 201-3340',
    '555.201.3340',
    '５５５２０１３３４０',
    '5552013340.0',
    '5552013340,00',
    '5,552,013,340.00',
  ];
  for (const phone of [...typed, '5.552.013.340', '5.552013340E+09', "'5552013340", '="5552013340"'])
    assert.deepEqual(await peopleIn(`Name;Phone\nAna;${phone}`), [['Ana', '5552013340']], phone);
  for (const cell of [5552013340, { stored: '5552013340.0' }, { stored: '5.55201334E9' }]) {
    const file = workbookOf({
      List: [
        ['Name', 'Phone'],
        ['Ana', cell],
      ],
    });
    assert.deepEqual(await peopleIn(file), [['Ana', '5552013340']]);
  }
  for (const phone of ['555.0000', '612.345.678.00', '01.23.45.67.00'])
    assert.deepEqual(await peopleIn(`Name,Phone\nAna,${phone}`), [['Ana', phone.replaceAll('.', '')]]);
});

test('a leading zero that only a number format draws is kept', async () => {
  const cases = [
    ['General', 5552013344, '5552013344'],
    ['#,##0.00', 5552013344, '5552013344'],
    ['[<=9999999]###\\-####;\\(###\\)\\ ###\\-####', 5550100, '5550100'],
    ['000\\-000\\-0000', 5552013344, '5552013344'],
    ['00000\\ 000000', 7700900123, '07700900123'],
    ['00000000000', '7.700900123E9', '07700900123'],
    ['0#"."##"."##"."##"."##', 123456789, '0123456789'],
    ['"0"#', 7700900123, '07700900123'],
    ['\\(\\0#\\)\\ ####\\ ####', 255501234, '0255501234'],
  ];
  const rows = cases.map(([, stored], format) => ['Ana', { stored, format }]);
  const formats = cases.map(([format]) => format);
  assert.deepEqual(
    await peopleIn(workbookOf({ List: [['Name', 'Phone'], ...rows] }, formats)),
    cases.map(([, , phone]) => ['Ana', phone]),
  );
});

test('quotation marks are read, whether or not the file doubles them', async () => {
  const note = '"Red" to friends\nAsk for ID';
  const exported = stringify([
    ['Name', 'Phone', 'Note'],
    ['Pat', '5550100', note],
  ]);
  assert.equal((await read(exported)).customers[0].note, note);
  assert.deepEqual(await peopleIn('Name,Phone\nPat "Red" Lee,5550100'), [['Pat "Red" Lee', '5550100']]);
});

test('a row that cannot be read is listed with its number in the spreadsheet and its cause', async () => {
  const ROUNDED = 'A spreadsheet has rounded this number. Type it again in full, as text';
  const DAMAGED = 'Some letters were damaged by a wrong encoding before the file was saved. Type them again';
  const cases = [
    [['5.55201E+09', 'Ana'], ROUNDED],
    [['5552013344.5', 'Ana'], 'A phone number has no decimals'],
    [['555', 'Ana'], 'A phone number has 7 to 15 digits'],
    [['5550100 ext 5', 'Ana'], 'Write the phone as one number, with no letters or extension'],
    [['555-0100 / 555-0101', 'Ana'], 'Write the phone as one number, with no letters or extension'],
    [['', 'Ana'], 'The phone number is missing'],
    [['14143113554', 'Total'], 'This row holds a total, not a customer'],
    [['5550100', ' '], 'The name is missing'],
    [['5550100', 'x'.repeat(81)], 'The name is longer than 80 characters'],
    [['5550100', 'JosÃ©'], DAMAGED],
    [['5550100', 'Jos\ufffd'], DAMAGED],
    [
      ['5550100', '#REF!'],
      'A cell holds a date or a formula’s error. Type the name and the phone again as text',
    ],
  ];
  const rows = [
    ['Title'],
    [],
    ['Phone', 'Name'],
    ['5550100', 'Two\nlines'],
    [],
    ...cases.map(([row]) => row),
  ];
  const expected = cases.map(([, message], index) => [index + 6, message]);
  assert.deepEqual(await problemsIn(stringify(rows)), expected);
  assert.deepEqual(await problemsIn(workbookOf({ List: rows })), expected);

  const rounded = workbookOf({
    List: [
      ['Name', 'Phone'],
      ['Ana', { stored: '5.55201E+09' }],
    ],
  });
  assert.deepEqual(await problemsIn(rounded), [[2, ROUNDED]]);
  assert.match(
    (await problemsIn('Phone,Name\n5550100,Lee, Ann'))[0][1],
    /more cells than there are headings/,
  );
});

test('a file that cannot be read at all is refused with the cause and the way out', async () => {
  const list = [['Name', 'Phone'], ...CLEAN];
  const cases = [
    ['', /is empty/],
    [Buffer.from('Name,Phone\nJosé,5550100', 'latin1'), /not UTF-8.*Save it again/],
    [Buffer.from('Name,Phone\nAna,5550100', 'utf16le'), /not UTF-8/],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /neither .xlsx nor CSV/],
    [workbookOf({ List: list }).subarray(0, 300), /damaged/],
    [stringify(CLEAN), /Put a row with Name and Phone/],
    ['Name,Phone,Name\nAna,5550100,Sam', /Two columns are headed “Name”/],
    [workbookOf({ North: list, South: list }), /“North” and “South”/],
    ['Name,Phone\nAna,5550100\n\n"Bo,5550101\nCy,5550102', /Row 4 opens a quotation mark/],
    ['Name,Phone\n"Ana,5550100\nBo,5550101\n"Cy",5550102', /Row 2 opens a quotation mark/],
    [`Name,Phone\n${'A,1\n'.repeat(50_001)}`, /more than 50,000 rows/],
  ];
  for (const [file, message] of cases) await assert.rejects(read(file), { code: 'invalid', message });
});

test('a workbook of far too many rows is refused before its cells are read', async () => {
  const unreadable = '<row><c r="?"><v>1</v></c></row>';
  await assert.rejects(read(workbookOf({ List: unreadable })), /is damaged/);
  await assert.rejects(read(workbookOf({ List: unreadable.repeat(150_000) })), /more than 50,000 rows/);
});
