// Renders the demo films' JPEGs and the app's PNGs: npx tsx dev/demo/renderArtwork.ts
//
// The lettering needs these open-licence fonts: Bebas Neue, EB Garamond, Kaushan Script,
// League Mono, League Spartan, Lobster Two, Play, Quicksand, Roboto Slab and Yanone Kaffeesatz.
import path from 'node:path';
import sharp from 'sharp';
import { DEMO_FILMS } from './demoFilms';

const BRAND_DIRECTORY = path.join(__dirname, '../../assets');
const ICON_SIZE_PX = 1024;

// A scene is 1600×900 plus a margin of 50, which hides the edge artifacts of its filters.
const FILM_IMAGES = [
  {
    suffix: 'poster',
    region: { left: 550, top: 50, width: 600, height: 900 },
    widthPx: 500,
    jpegOptions: { quality: 78, chromaSubsampling: '4:4:4' },
  },
  {
    suffix: 'backdrop',
    region: { left: 50, top: 50, width: 1600, height: 900 },
    widthPx: 1280,
    jpegOptions: { quality: 76 },
    stylesheet: 'text { display: none }',
  },
];

const ICONS = [
  { name: 'icon', markSizePx: 800, isOpaque: true },
  // Android guarantees only a central circle of 66/108 of the icon's width.
  { name: 'adaptive-icon', markSizePx: 560 },
  {
    name: 'monochrome-icon',
    markSizePx: 560,
    stylesheet: '#reel, #beam { fill: #fff }',
  },
  { name: 'splash-icon', markSizePx: 900 },
];

async function renderFilmImages(slug: string): Promise<void> {
  const scenePath = path.join(__dirname, 'artwork', `${slug}.svg`);
  for (const image of FILM_IMAGES) {
    await sharp(scenePath, { svg: { stylesheet: image.stylesheet } })
      .extract(image.region)
      .resize(image.widthPx)
      .jpeg({ mozjpeg: true, ...image.jpegOptions })
      .toFile(path.join(__dirname, 'assets', `${slug}-${image.suffix}.jpg`));
  }
}

async function renderBrandImages(): Promise<void> {
  const markPath = path.join(BRAND_DIRECTORY, 'mark.svg');
  for (const { name, markSizePx, isOpaque = false, stylesheet } of ICONS) {
    const margin = (ICON_SIZE_PX - markSizePx) / 2;
    const edges = { top: margin, right: margin, bottom: margin, left: margin };
    await sharp(markPath, { svg: { stylesheet } })
      .resize(markSizePx)
      .flatten(isOpaque)
      .extend({ ...edges, background: isOpaque ? 'black' : 'transparent' })
      .toFile(path.join(BRAND_DIRECTORY, `${name}.png`));
  }
  await sharp(markPath)
    .resize({ width: 256 })
    .toFile(path.join(BRAND_DIRECTORY, 'logo.png'));
  await sharp(path.join(BRAND_DIRECTORY, 'welcome.svg'))
    .png({ adaptiveFiltering: true })
    .toFile(path.join(BRAND_DIRECTORY, 'welcome.png'));
}

void Promise.all([
  renderBrandImages(),
  ...DEMO_FILMS.map(film => renderFilmImages(film.slug)),
]);
