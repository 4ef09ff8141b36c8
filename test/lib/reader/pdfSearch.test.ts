import { buildSnippet, searchPages } from '@/lib/reader/pdfSearch';
import { normalizePdfText } from '@/lib/reader/pdfText';

test('finds every occurrence in any case', () => {
  const hits = searchPages(['Force and FORCES', '', 'net force'], 'force');

  expect(hits.map((hit) => hit.pageNumber)).toEqual([1, 1, 3]);
});

test('takes the query literally', () => {
  expect(searchPages(['(a+b) aab'], '(a+b')).toHaveLength(1);
});

test('matches a typed apostrophe to a typeset one', () => {
  expect(searchPages(['Ohm’s law'], "ohm's")).toHaveLength(1);
});

describe('Hindi as pdf.js extracts it from a PDF that Chromium printed', () => {
  const pageText = normalizePdfText(
    '\0कताब म\0 प्र काश का परावत\0न \0ल\0खए। \0व\0ाथ\0 पर\0\0ा क\0 \0\0थ\0त और \0ह\0दी क\0वता प\0ढ़ए।',
  );

  test.each(['किताब में', 'प्रकाश', 'परावर्तन', 'विद्यार्थी', 'परीक्षा', 'स्थिति', 'हिंदी', 'पढ़िए'])(
    'finds %s',
    (query) => {
      expect(searchPages([pageText], query)).toHaveLength(1);
    },
  );

  test('shows no misspelt word in a snippet', () => {
    const [hit] = searchPages([pageText], 'स्थिति');

    expect(buildSnippet(hit)).toEqual({ before: '… ', match: 'स्थिति', after: ' और …' });
  });

  test.each(['कुताब', 'प्रवेश', 'विद्यालय', 'लेखिए', 'ज्ञ'])('does not find %s', (query) => {
    expect(searchPages([pageText], query)).toEqual([]);
  });
});

test('finds Hindi that was extracted whole', () => {
  expect(searchPages(['हर विद्यार्थी की किताब'], 'विद्यार्थी की')).toHaveLength(1);
});

test('cuts a snippet between words', () => {
  const [hit] = searchPages([`${'before '.repeat(20)}Lens ${'afterwards '.repeat(20)}`], 'lens');

  expect(buildSnippet(hit)).toEqual({
    before: '…before before before ',
    match: 'Lens',
    after: `${' afterwards'.repeat(7)}…`,
  });
});
