import { findNodes, getPlainText } from '@/lib/richText/traversal';
import { listStems, readQuestions, splitLines } from '@/test/support/questionImport';

describe('text from a PDF', () => {
  test.each(['Page 1 of 3', '2 | P a g e', 'P.T.O.', '30/1/1 Page 2 P.T.O.', '30(B) 5 [P.T.O.'])(
    'joins a sentence across the footer %j',
    (footer) => {
      expect(listStems(splitLines('1. Name the', footer, '', 'largest planet.'))).toEqual([
        'Name the largest planet.',
      ]);
    },
  );

  test('recognises a footer by the paper code of another footer', () => {
    const entries = splitLines('1. Why?', '30(B) 1 P.T.O.', '2. How?', '30(B) 2');

    expect(listStems(entries)).toEqual(['Why?', 'How?']);
  });

  test('keeps a single reference to a page', () => {
    expect(listStems(splitLines('1. Copy the map.', 'Page 45'))).toEqual([
      'Copy the map.\nPage 45',
    ]);
  });

  test.each([
    ['1. Copy the map.\nPage 45\n2. Copy the table.\nPage 46', 'Page 46'],
    ['1. Where is the index?\nPage 1\nPage 2', 'Page 2'],
  ])('keeps the textbook pages in %j', (text, expected) => {
    expect(listStems(splitLines(text)).at(-1)).toContain(expected);
  });

  test('flags the question above a footer that occurs once', () => {
    const questions = readQuestions('1. Write the full form of:', 'P.T.O.', '2. Why?');

    expect(questions.map(({ warnings }) => warnings)).toEqual([['doubtfulLabel'], []]);
  });

  test('flags no footer that every page repeats', () => {
    const questions = readQuestions('1. Why?', 'Page 1 of 2', '2. How?', 'Page 2 of 2');

    expect(questions.map(({ warnings }) => warnings)).toEqual([[], []]);
  });

  test('reads numbers that have no full stop', () => {
    const entries = splitLines(
      'Q. No Questions Marks',
      '1 An object lies at a distance of',
      '15 Feet from a lens.',
      'Section B',
      '2 A wire is bent.',
      '3 (a) Define work.',
      '(b) Define power.',
    );

    expect(listStems(entries)).toEqual([
      'An object lies at a distance of 15 Feet from a lens.',
      'A wire is bent.',
      'Define work.',
    ]);
  });

  test('keeps the numbered rows of a table in their question, one to a line', () => {
    const stem = 'Find the mean.\n1 Ram 45\n2 Sita 50\n3 Gita 60';

    expect(listStems(splitLines(`1. ${stem}`))).toEqual([stem]);
  });

  test('reads margin marks that follow the options', () => {
    const questions = readQuestions(
      ...[1, 2, 3].map((number) => `${number}. The unit is\n(A) volt\n(B) 4 ohm\n2`),
    );

    expect(questions).toMatchObject(Array(3).fill({ options: ['volt', '4 ohm'], marks: 2 }));
  });

  test('reads margin marks of two digits and sums', () => {
    const questions = readQuestions(
      '1. Define cost. 10',
      '2. Define rent. 15',
      '3. Define tax. 2+3',
    );

    expect(questions.map(({ marks }) => marks)).toEqual([10, 15, 5]);
  });

  test('flags a symbol that has no Unicode value', () => {
    expect(readQuestions('1. Find sin \uF071.')[0].warnings).toEqual(['unreadableText']);
  });

  test.each([
    ['well-', 'known poet.', 'well-known poet.'],
    ['settle-', 'ment.', 'settlement.'],
  ])('joins the broken word %s%s', (start, end, expected) => {
    expect(listStems(splitLines(`1. Name a ${start}`, end))).toEqual([`Name a ${expected}`]);
  });
});

describe('content that resembles a label', () => {
  test('keeps the quantities that start word problems', () => {
    const stems = ['2 पेन का मूल्य क्या है?', '3 किलो आम का मूल्य क्या है?', '4 दिन में कितने घंटे हैं?'];

    expect(listStems(splitLines(stems.join('\n\n')))).toEqual(stems);
  });

  test.each([
    [1, 2, 3],
    [2, 3, 4],
  ])('flags the numbers %d, %d and %d without full stops', (...numbers) => {
    const questions = readQuestions(...numbers.map((number) => `${number} Kg of rice costs what?`));

    expect(questions).toMatchObject(Array(3).fill({ warnings: ['doubtfulLabel'] }));
  });

  test('keeps consecutive decimals', () => {
    const [{ stem }] = readQuestions('1. Convert to millilitres:', '1.5 Litres', '1.6 Litres');

    expect(stem).toMatch(/1\.5 Litres\s1\.6 Litres/);
  });

  test('keeps the symbols of quantities in a part', () => {
    const stem = "Relate Planck's constant (h) to the speed of light (c) and energy.";

    const [{ question }] = readQuestions('1. Do as directed.', `(a) ${stem}`, '(b) Define work.');

    expect(getPlainText(question.parts[0].stem)).toBe(stem);
  });

  test('keeps the letters that name people', () => {
    const lines = ['A is tall.', 'B is short.', 'C has a hat.', 'D can swim.'];

    expect(listStems(splitLines('1. Who is it?', ...lines))[0]).toContain(lines.join('\n'));
  });

  test.each(['- (a + b) + c', '- x - y'])('keeps the minus sign of %j', (expression) => {
    expect(listStems(splitLines('1. Simplify:', expression))).toEqual([`Simplify:\n${expression}`]);
  });

  test.each(['Neither (1) nor (2)', 'Only (1)'])('reads no marks in the option %j', (option) => {
    const [{ options }] = readQuestions('Q1. Which?', '(1) x', '(2) y', '(3) z', `(4) ${option}`);

    expect(options[3]).toBe(option);
  });
});

describe('text from a scan', () => {
  test('flags a repaired option letter', () => {
    expect(readQuestions('1. Which?', '(a) w (6) x (c) y (d) z')[0].warnings).toEqual([
      'doubtfulLabel',
    ]);
  });

  test.each([
    '{a) w (b) x (c) y (d} z',
    '(a) w (6) x (c) y (d) z',
    '(a) w (b) x (C) y (d) z',
    '(a) w (b) x © y (d) z',
  ])('repairs the labels of %j', (options) => {
    expect(readQuestions('1. Which is it?', options)[0].options).toEqual(['w', 'x', 'y', 'z']);
  });

  test.each([
    ['l.', '2.', '3.'],
    ['4.', 'S.', '6.'],
    ['9.', '1O.', '11.'],
    ['1.', '2,', '3.'],
    ['Q.I', 'Q,2', 'Q.3'],
    ['Q.3', '0.4', 'Q.5'],
  ])('repairs the numbers %s %s %s', (...numbers) => {
    const questions = readQuestions(...numbers.map((number) => `${number} A rod is heated.`));

    expect(questions).toMatchObject(Array(3).fill({ stem: 'A rod is heated.', warnings: [] }));
  });

  test('leaves a Roman numeral that fills no gap in the numbers', () => {
    const stem = 'Is this true?\nI. Ice floats.';

    expect(listStems(splitLines(`1. ${stem}`, '2. Why?'))).toEqual([stem, 'Why?']);
  });
});

describe('text from a chat assistant', () => {
  test('reads options that are indented with HTML spaces', () => {
    expect(readQuestions('1. Which?', '&nbsp;(a) x', '&emsp;(b) y')[0].options).toEqual(['x', 'y']);
  });

  test('reads an HTML subscript', () => {
    const [{ question }] = readQuestions('1. Name H<sub>2</sub>O.');

    expect(findNodes(question.stem, 'text')[1]).toMatchObject({
      text: '2',
      marks: [{ type: 'subscript' }],
    });
  });

  test('leaves the type tag out of a stem', () => {
    expect(listStems(splitLines('1. **MCQ:** Which? (a) x (b) y'))).toEqual(['Which?']);
  });

  test('leaves emoji out of titles', () => {
    expect(splitLines('# Weekly test 📝', '## ✏️ Section A', '1. Why?')).toMatchObject([
      { details: { examTitle: 'Weekly test' } },
      { fields: { title: 'Section A' } },
      { kind: 'question' },
    ]);
  });
});
