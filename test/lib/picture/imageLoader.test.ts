import { openNodeSqliteConnection } from '@/dev/node/nodeSqlite';
import { SAMPLE_FIGURES, writeSampleFigures } from '@/dev/seeds/sampleFigures';
import { convertPngToJpeg } from '@/lib/picture/encodeBitmap';
import { createImageLoader } from '@/lib/picture/imageLoader';
import { getImageKey } from '@/lib/richText/assets';
import type { ImageNode, PictureNode } from '@/lib/richText/types';
import { openDatabase } from '@/lib/storage/openDatabase';
import { createFakeFileStore } from '@/test/fakes/fileStore';
import { createFakePictureServices, createImageBytes } from '@/test/fakes/pictureServices';
import { decodeBitmap } from '@/test/support/bitmaps';

function createPicture(filePath: string, widthPt = 72): PictureNode {
  return { type: 'picture', attrs: { filePath, widthPt, heightPt: widthPt / 2, wrap: 'inline' } };
}

async function setUpLoader() {
  const database = await openDatabase(openNodeSqliteConnection());
  const fileStore = createFakeFileStore();
  const services = { fileStore, ...createFakePictureServices(fileStore) };
  const loadImages = createImageLoader(database, services);
  await database.runTransaction(writeSampleFigures);
  await fileStore.writeBytes('pictures/photo.jpeg', await createImageBytes(2000, 1000));
  const loadImage = async (node: ImageNode) => (await loadImages([node]))[getImageKey(node)];
  return { database, services, loadImage, loadImages };
}

test('scales a picture to 300 dpi at its printed size', async () => {
  const { loadImage } = await setUpLoader();

  const asset = await loadImage(createPicture('pictures/photo.jpeg', 144));

  expect((await decodeBitmap(asset.base64)).width).toBe(600);
});

test('keeps line art as a PNG', async () => {
  const { services, loadImage } = await setUpLoader();
  await services.fileStore.writeBytes('pictures/logo.png', await createImageBytes(80, 40, 'png'));

  expect(await loadImage(createPicture('pictures/logo.png'))).toMatchObject({
    mimeType: 'image/png',
  });
});

test('turns transparent pixels white when a PNG becomes a JPEG', async () => {
  const { services } = await setUpLoader();
  const graphics = await services.loadGraphics();
  const transparentPng = graphics.skia.Surface.Make(8, 8)!.makeImageSnapshot().encodeToBase64();

  const { pixels } = await decodeBitmap(await convertPngToJpeg(graphics, transparentPng));

  expect(Math.min(...pixels)).toBe(255);
});

test('scales a picture once for concurrent requests', async () => {
  const { services, loadImage } = await setUpLoader();
  const picture = createPicture('pictures/photo.jpeg');

  await Promise.all([loadImage(picture), loadImage(picture)]);

  expect(services.transformImage).toHaveBeenCalledTimes(1);
});

test('reports a picture as missing once its file is gone', async () => {
  const { services, loadImage } = await setUpLoader();
  const picture = createPicture('pictures/photo.jpeg');
  await loadImage(picture);

  await services.fileStore.deleteFile('pictures/photo.jpeg');

  expect(await loadImage(picture)).toEqual({ status: 'missing' });
});

test('reports a damaged picture file as missing', async () => {
  const { services, loadImage } = await setUpLoader();
  await services.fileStore.writeBytes('pictures/damaged.jpeg', Uint8Array.of(1, 2, 3));

  expect(await loadImage(createPicture('pictures/damaged.jpeg'))).toEqual({ status: 'missing' });
});

test('loads the other figures when one record is unreadable', async () => {
  const { database, loadImages } = await setUpLoader();
  await database.runTransaction((transaction) =>
    transaction.runAsync("UPDATE figures SET content = '{' WHERE id = 'tangents'", []),
  );

  const images = await loadImages([SAMPLE_FIGURES.tangents, SAMPLE_FIGURES.parabola]);

  expect(Object.values(images).map(({ status }) => status)).toEqual(['missing', 'loaded']);
});

test('reuses the PNG of a figure after a restart, without loading Skia', async () => {
  const { database, services, loadImages } = await setUpLoader();
  const expectedImages = await loadImages([SAMPLE_FIGURES.tangents]);
  // Transactions run in order, so this one waits for the write of the PNG.
  await database.runTransaction(async () => undefined);
  const loadGraphics = () => Promise.reject(new Error('Skia was loaded'));

  const images = await createImageLoader(database, { ...services, loadGraphics })([
    SAMPLE_FIGURES.tangents,
  ]);

  expect(images).toEqual(expectedImages);
});

test('rasterises a figure again at a new width', async () => {
  const { loadImage } = await setUpLoader();
  const { attrs } = SAMPLE_FIGURES.tangents;
  await loadImage({ type: 'figure', attrs: { ...attrs, widthPt: 72 } });

  const asset = await loadImage({ type: 'figure', attrs: { ...attrs, widthPt: 144 } });

  expect((await decodeBitmap(asset.base64)).width).toBeGreaterThanOrEqual(600);
});

test('loads a figure whose PNG cannot be stored', async () => {
  const { database, loadImage } = await setUpLoader();
  jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));

  expect(await loadImage(SAMPLE_FIGURES.tangents)).toMatchObject({ status: 'loaded' });
});
