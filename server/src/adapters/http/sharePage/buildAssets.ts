import { build, stop as stopEsbuild, type OutputFile } from 'esbuild';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import colorsByScheme from '../../../../../client/src/theme/colors.json' with { type: 'json' };

export const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, '../../../../share-page');
export const ASSET_PATH = '/share/assets';

// Quality 11 saves another tenth and takes seconds.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

const ENTRY_POINTS = {
  script: './main.ts',
  styles: './styles/index.css',
  logo: './logo.svg',
  worker: 'maplibre-gl/dist/maplibre-gl-worker.mjs',
};

/** A file's bytes in each content encoding. */
export type Asset = Record<'br' | 'gzip' | 'identity', Buffer>;

export type Assets = {
  /** Each file name contains a hash of the content. */
  byFileName: Map<string, Asset>;
  urls: Record<keyof typeof ENTRY_POINTS, string>;
};

const declareColors = (colors: Record<string, string>): string =>
  `:root{${Object.entries(colors)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';')}}`;

const THEME_CSS = `${declareColors(colorsByScheme.light)}@media (prefers-color-scheme:dark){${declareColors(colorsByScheme.dark)}}`;

const compressFile = async (file: OutputFile): Promise<[string, Asset]> => [
  path.basename(file.path),
  {
    br: await promisify(brotliCompress)(file.contents, BROTLI_OPTIONS),
    gzip: await promisify(gzip)(file.contents),
    identity: Buffer.from(file.contents),
  },
];

/** Bundles and compresses the page's scripts, styles and fonts in memory. */
export const buildAssets = async (): Promise<Assets> => {
  const { outputFiles } = await build({
    absWorkingDir: SOURCE_DIRECTORY,
    entryPoints: ENTRY_POINTS,
    entryNames: '[name]-[hash]',
    outdir: 'assets',
    publicPath: ASSET_PATH,
    write: false,
    bundle: true,
    splitting: true,
    minify: true,
    format: 'esm',
    target: ['chrome100', 'firefox115', 'safari15.4'],
    loader: { '.svg': 'copy', '.woff2': 'file' },
    banner: { css: THEME_CSS },
  });
  await stopEsbuild();

  const byFileName = new Map(await Promise.all(outputFiles.map(compressFile)));
  const getUrl = (entryName: keyof typeof ENTRY_POINTS): string => {
    const fileName = [...byFileName.keys()].find((name) => name.startsWith(`${entryName}-`));
    if (!fileName) throw new Error(`esbuild wrote no file for the entry point ${entryName}`);
    return `${ASSET_PATH}/${fileName}`;
  };
  return {
    byFileName,
    urls: {
      script: getUrl('script'),
      styles: getUrl('styles'),
      logo: getUrl('logo'),
      worker: getUrl('worker'),
    },
  };
};
