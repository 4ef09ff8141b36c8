import { joinWrappedLines } from '@/lib/ocr/joinWrappedLines';

test.each([
  [
    'a sentence',
    [
      'Light travels in straight lines until it meets',
      'a surface, which reflects some of it and then',
      'absorbs the rest.',
    ],
  ],
  [
    'a quantity',
    ['3. A concave mirror has a focal length of', '15 cm. Find its radius of curvature.'],
  ],
  ['Hindi prose', ['प्रकाश सीधी रेखा में चलता है और किसी चमकदार सतह से टकराकर', 'वापस लौट आता है।']],
])('joins %s', (_description, lines) => {
  expect(joinWrappedLines(lines.join('\n'))).toBe(lines.join(' '));
});

test('adds no space after a hyphen', () => {
  expect(joinWrappedLines('Explain the result of this well-\nknown experiment.')).toBe(
    'Explain the result of this well-known experiment.',
  );
});

test.each([
  ['a heading', 'Light: reflection and refraction\n1. State the two laws.'],
  ['lettered options', 'The SI unit of electric current is\na) volt\nb) ampere'],
  ['Roman parts', 'Define each of the following terms\nii. refraction'],
  ['equations', 'Solve the following pair of equations\nax + by = c\nbx + ay = d'],
  [
    'English verse',
    'The morning bell is ringing in the hall,\nAnd children run to answer to its call',
  ],
  ['Hindi verse', 'सूरज निकला चिड़ियाँ बोलीं\nकलियों ने भी आँखें खोलीं'],
  ['Hindi questions', 'निम्नलिखित में से किसी एक विषय पर सौ शब्दों में अनुच्छेद लिखिए\nप्रश्न 2. पत्र लिखिए।'],
  ['empty text', ''],
])('keeps the lines of %s', (_description, text) => {
  expect(joinWrappedLines(text)).toBe(text);
});
