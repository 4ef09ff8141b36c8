import { buildSnippet, searchPages } from '@/lib/reader/pdfText';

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

test('cuts a snippet between words', () => {
  const [hit] = searchPages([`${'before '.repeat(20)}Lens ${'afterwards '.repeat(20)}`], 'lens');

  expect(buildSnippet(hit)).toEqual({
    before: '…before before before ',
    match: 'Lens',
    after: `${' afterwards'.repeat(7)}…`,
  });
});
