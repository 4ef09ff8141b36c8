import { splitTextBlocks } from '@/lib/reader/splitTextBlocks';

test('splits between lines and loses none', () => {
  const text = 'A line of notes.\n\n'.repeat(1000);

  const blocks = splitTextBlocks(text);

  expect(blocks.length).toBeGreaterThan(1);
  expect(blocks.join('\n')).toBe(text);
});

test('splits text without spaces between characters', () => {
  const text = `a${'𝑥'.repeat(5000)}`;

  expect(splitTextBlocks(text).flatMap((block) => [...block])).toEqual([...text]);
});
