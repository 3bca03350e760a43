const {startPreviewServer} = require('./startPreviewServer');

const DEFAULT_PORT = 8090;

console.log('Building the preview...');
startPreviewServer(Number(process.env.PORT || DEFAULT_PORT)).then(
  ({url}) => console.log(`Itmam preview: ${url}`),
  error => {
    console.error(error.message);
    process.exit(1);
  },
);
