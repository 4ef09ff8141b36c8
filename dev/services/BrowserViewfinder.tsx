import { useImperativeHandle, useState, type ReactNode } from 'react';

import type { SourceImage } from '@/lib/services/pictureServices';
import type { ViewfinderProps } from '@/lib/services/toolServices';

export const SAMPLE_PAGE_LINES = [
  'Light: reflection and refraction',
  '1. State the two laws of reflection.',
  '2. Why does a pencil look bent in water?',
  '3. A concave mirror has a focal length of',
  '15 cm. Find its radius of curvature.',
  '4. Give two uses of a convex mirror.',
];

function drawSamplePage(): SourceImage {
  const size = { width: 900, height: 1400 };
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  context.fillStyle = '#6B5B4B';
  context.fillRect(0, 0, size.width, size.height);
  context.rotate(-0.015);
  context.fillStyle = '#F7F4EC';
  context.fillRect(70, 200, 740, 1020);
  context.fillStyle = '#222222';
  SAMPLE_PAGE_LINES.forEach((line, index) => {
    context.font = index === 0 ? '42px Tinos-Bold' : '36px Tinos-Regular';
    context.fillText(line, 125, 340 + index * 80);
  });
  return { uri: canvas.toDataURL('image/jpeg'), mimeType: 'image/jpeg' };
}

/** Stands in for the camera with a drawing of a printed page on a desk. */
export function BrowserViewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
  const [image] = useState(drawSamplePage);
  useImperativeHandle(ref, () => ({ captureImage: async () => image }));

  return (
    <img
      alt=""
      src={image.uri}
      onLoad={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
