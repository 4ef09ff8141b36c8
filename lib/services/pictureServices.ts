export type PictureServices = object;
