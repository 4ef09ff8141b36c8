import fc from 'fast-check';

import { buildFileName } from '@/lib/export/fileName';

test.each([
  ['Half-yearly maths', 'Half-yearly maths.pdf'],
  ['Unit 3/4: "Light"?', 'Unit 3 4 Light.pdf'],
  ['गणित परीक्षा 📐', 'गणित परीक्षा 📐.pdf'],
  ['../../notes', 'notes.pdf'],
  ['Test #2 (100%)', 'Test 2 (100 ).pdf'],
  [' . ', 'Untitled.pdf'],
])('names %j as %j', (title, expectedName) => {
  expect(buildFileName(title, 'pdf')).toBe(expectedName);
});

test('makes a well-formed name within 255 bytes from any title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (title) => {
      const bytes = Buffer.from(buildFileName(title, 'docx'));

      expect(bytes.length).toBeLessThanOrEqual(250);
      expect(bytes.toString()).toBe(buildFileName(title, 'docx'));
    }),
    { seed: 1 },
  );
});
