export const NOTES_PAGES = [
  [
    'Light: reflection',
    'Light travels in straight lines until it meets a surface.',
    'The angle of incidence equals the angle of reflection.',
    'A plane mirror forms an upright image of the same size.',
  ],
  [
    'Spherical mirrors',
    'A concave mirror brings parallel rays to its focus.',
    'The focal length is half the radius of curvature.',
  ],
  [
    'Light: refraction',
    'A ray bends towards the normal as it enters glass.',
    'Unlike a mirror, a lens lets the light pass through.',
  ],
];

/** Hashes that match no password. */
const ENCRYPTION_ENTRIES = `/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${'0'.repeat(64)}> /U <${'0'.repeat(64)}> >>`;

function buildContentStream([heading = '', ...lines]: string[]): string {
  const body = lines.map((line) => `(${line}) '`).join(' ');
  const stream = `BT /F1 28 Tf 56 760 Td 36 TL (${heading}) Tj /F1 18 Tf ${body} ET`;
  return `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`;
}

/** Writes a PDF whose pages each have a heading and lines, in ASCII without brackets. */
export function createSamplePdf(pages: string[][], { isLocked = false } = {}): Uint8Array {
  const font = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>';
  const pageReferences = pages.map((_, index) => `${3 + 2 * index} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences}] /MediaBox [0 0 595 842] /Resources << /Font << /F1 ${font} >> >> >>`,
    ...pages.flatMap((lines, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${4 + 2 * index} 0 R >>`,
      buildContentStream(lines),
    ]),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${isLocked ? ENCRYPTION_ENTRIES : ''} >>`;
  return new TextEncoder().encode(
    `${body}${crossReferences}${trailer}\nstartxref\n${body.length}\n%%EOF\n`,
  );
}
