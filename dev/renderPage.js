const fs = require('node:fs');
const path = require('node:path');

const projectRoot = path.resolve(__dirname, '..');
const ICON_FONT_PATH =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

function renderFontFaces() {
  const fontPaths = fs
    .readdirSync(path.join(projectRoot, 'assets/fonts'))
    .map(fileName => `assets/fonts/${fileName}`);
  return [...fontPaths, ICON_FONT_PATH]
    .map(
      fontPath =>
        `@font-face {font-family: "${path.basename(
          fontPath,
          '.ttf',
        )}"; src: url("/assets/${fontPath}");}`,
    )
    .join('\n');
}

/** Returns the preview's HTML. In a wide window the body is a phone-sized frame. */
function renderPage({isProduction}) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<title>Itmam</title>
<link rel="icon" href="/assets/assets/artwork/mark.svg">
<style>
${renderFontFaces()}
html, body, #root {height: 100%; margin: 0;}
html {background: #4c5f63;}
/* The transform makes the body the containing block of dialogs. */
body {overflow: hidden; transform: translateZ(0);}
#root {display: flex;}
* {scrollbar-width: none;}
input:focus {outline: none;}
@media (min-width: 500px) {
  html {display: flex; overflow: hidden;}
  body {width: 390px; max-height: 844px; margin: auto; border-radius: 24px;}
}
</style>
</head>
<body>
<div id="root"></div>
<script src="/dev/index.bundle?platform=web&dev=${!isProduction}&minify=false"></script>
</body>
</html>`;
}

module.exports = {renderPage};
