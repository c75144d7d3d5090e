import { Asset } from 'expo-asset';

const images = require.context('../assets', true, /\.(png|webp)$/);

/** Takes a path under assets/, since the engine and the sticker pack name their pictures. */
export const assetUri = (path: string) => Asset.fromModule(images<number>(`./${path}`)).uri;

export const stickerUris = () =>
  images
    .keys()
    .filter((key) => key.endsWith('.webp'))
    .map((key) => assetUri(key.replace('./', '')));
