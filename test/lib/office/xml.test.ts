import { findChild, parseXml } from '@/lib/office/xml';

test('keeps text exactly as written', () => {
  expect(parseXml('<t> 007 </t>').text).toBe(' 007 ');
});

test('decodes each entity once', () => {
  expect(parseXml('<t>&amp;lt; &#2325;&#x1D465; &lt;</t>').text).toBe('&lt; क𝑥 <');
});

test('decodes any number of entities', () => {
  expect(parseXml(`<t>${'&lt;&#2325;'.repeat(60_000)}</t>`).text).toBe('<क'.repeat(60_000));
});

test('skips a byte order mark, the declaration and comments', () => {
  expect(parseXml('\uFEFF<?xml version="1.0"?>\r\n<!-- note --><root/>').name).toBe('root');
});

test('renames an unconventional namespace prefix', () => {
  const root = parseXml(
    '<ns0:p xmlns:ns0="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><ns0:jc ns0:val="center"/></ns0:p>',
  );

  expect(findChild(root, 'w:jc')?.attributes).toEqual({ 'w:val': 'center' });
});

test('refuses a document type declaration', () => {
  expect(() => parseXml('<!DOCTYPE t [<!ENTITY a "b">]><t>&a;</t>')).toThrow('DOCTYPE');
});

test('renames a prefix that an inner element declares', () => {
  const root = parseXml(
    '<sheets><sheet d3p1:id="rId1" xmlns:d3p1="http://schemas.openxmlformats.org/officeDocument/2006/relationships"/></sheets>',
  );

  expect(findChild(root, 'sheet')?.attributes['r:id']).toBe('rId1');
});

test.each([
  '',
  'text',
  '<a><b>text</b>',
  '<a><b>text</a>',
  '<a></b><c/></a>',
  '<a><b c="1',
  '<a><b>text</b></a',
  '<a',
])('refuses the malformed XML "%s"', (xml) => {
  expect(() => parseXml(xml)).toThrow('XML is malformed');
});
