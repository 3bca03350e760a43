// Renders the launcher, notification and launch-screen PNGs of both phone projects from assets/artwork.

const {readFileSync} = require('fs');
const path = require('path');

const {launchChromium} = require('../dev/browser/launchChromium');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Itmam/Images.xcassets';

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];

const DEEP_TEAL = '#0a4f4a';
const GOLD = '#f0c674';

const SILHOUETTE = {source: 'mark-silhouette.svg'};
const ICON_MARK = {
  source: 'mark.svg',
  colors: {star: GOLD, inlay: DEEP_TEAL, book: DEEP_TEAL},
};
const LIGHT_MARK = {source: 'mark.svg'};
const DARK_MARK = {
  source: 'mark.svg',
  colors: {star: '#5fd0c3', inlay: '#06302c', book: '#06302c'},
};

// `size` is the side of the image and `markSize` the width of the star, both in dp or points.
// `plate` is a shape behind the mark. An image without one is transparent.
const ANDROID_IMAGES = {
  'mipmap/ic_launcher': {
    ...ICON_MARK,
    size: 48,
    markSize: 36,
    plate: {color: DEEP_TEAL, size: 44, radius: 8},
  },
  'mipmap/ic_launcher_round': {
    ...ICON_MARK,
    size: 48,
    markSize: 36,
    plate: {color: DEEP_TEAL, size: 44, radius: 22},
  },
  // An adaptive icon's safe zone is a circle of 66 dp.
  'mipmap/ic_launcher_foreground': {...ICON_MARK, size: 108, markSize: 58},
  'mipmap/ic_launcher_monochrome': {...SILHOUETTE, size: 108, markSize: 50},
  'drawable/ic_notification': {...SILHOUETTE, size: 24, markSize: 24},
  'drawable/launch_mark': {...LIGHT_MARK, size: 288, markSize: 128},
  'drawable-night/launch_mark': {...DARK_MARK, size: 288, markSize: 128},
};

const IOS_ICONS = {
  icon: {...ICON_MARK, plate: {color: DEEP_TEAL, size: 1024, radius: 0}},
  'icon-dark': ICON_MARK,
  'icon-tinted': {
    ...SILHOUETTE,
    plate: {color: '#000000', size: 1024, radius: 0},
  },
};

const IOS_LAUNCH_MARKS = {light: LIGHT_MARK, dark: DARK_MARK};

function listAndroidImages() {
  return Object.entries(ANDROID_IMAGES).flatMap(([resource, image]) => {
    const [directory, name] = resource.split('/');
    return Object.entries(ANDROID_SCALES).map(([density, scale]) => ({
      ...image,
      scale,
      outputPath: `${ANDROID_DIRECTORY}/${directory}-${density}/${name}.png`,
    }));
  });
}

function listIosIcons() {
  return Object.entries(IOS_ICONS).map(([name, image]) => ({
    ...image,
    size: 1024,
    markSize: 820,
    scale: 1,
    outputPath: `${IOS_DIRECTORY}/AppIcon.appiconset/${name}.png`,
  }));
}

function listIosLaunchMarks() {
  return Object.entries(IOS_LAUNCH_MARKS).flatMap(([name, image]) =>
    IOS_SCALES.map(scale => ({
      ...image,
      size: 128,
      markSize: 128,
      scale,
      outputPath: `${IOS_DIRECTORY}/LaunchMark.imageset/${name}@${scale}x.png`,
    })),
  );
}

function createPlateMarkup(plate, imageSize) {
  const offset = (imageSize - plate.size) / 2;
  return `<rect x="${offset}" y="${offset}" width="${plate.size}" height="${plate.size}" rx="${plate.radius}" fill="${plate.color}"/>`;
}

function createMarkup({source, colors = {}, size, markSize, plate}) {
  const mark = readFileSync(
    path.join(ROOT_DIRECTORY, 'assets/artwork', source),
    'utf8',
  );
  const colorVariables = Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
  const offset = (size - markSize) / 2;

  return `<body style="margin: 0; ${colorVariables}">
    <svg viewBox="0 0 ${size} ${size}" style="display: block">
      ${plate ? createPlateMarkup(plate, size) : ''}
      <svg x="${offset}" y="${offset}" width="${markSize}" height="${markSize}">${mark}</svg>
    </svg>
  </body>`;
}

async function renderImage(page, image) {
  const pixelSize = image.size * image.scale;
  await page.setViewportSize({width: pixelSize, height: pixelSize});
  await page.setContent(createMarkup(image));
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, image.outputPath),
    omitBackground: true,
  });
}

async function generateIcons() {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const image of [
      ...listAndroidImages(),
      ...listIosIcons(),
      ...listIosLaunchMarks(),
    ]) {
      await renderImage(page, image);
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
