// Builds the release bundle of each platform, compiles it with hermesc, and checks its content and size.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'output/bundles');
const MAX_BYTECODE_SIZE = 3200000;
const DEVELOPMENT_ONLY_PATH =
  /^(dev|e2e|test|node_modules\/(sql\.js|react-native-web|react-dom))\//;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executable, args) {
  execFileSync(executable, args, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const hermescPath = path.join(
    PROJECT_ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  // The options of a release build: see android/app/build.gradle and ios/.xcode.env.
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--reset-cache',
    '--minify=true',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  runCommand(hermescPath, [
    '-O',
    '-w',
    '-output-source-map',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return {
    modulePaths: sources.map(source =>
      path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
    ),
    bytecodeSize: fs.statSync(bytecodePath).size,
  };
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const {modulePaths, bytecodeSize} = buildBundle(platform);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${bytecodeSize} bytes of Hermes bytecode`,
  );
  const developmentPath = modulePaths.find(modulePath =>
    DEVELOPMENT_ONLY_PATH.test(modulePath),
  );
  if (developmentPath) {
    throw new Error(
      `The ${platform} bundle contains the development module ${developmentPath}`,
    );
  }
  if (bytecodeSize > MAX_BYTECODE_SIZE) {
    throw new Error(
      `The ${platform} bytecode size ${bytecodeSize} exceeds ${MAX_BYTECODE_SIZE}`,
    );
  }
}
