// Builds the Android and iOS release bundles as the native builds do, fails if
// either contains development code, and compiles both to Hermes bytecode.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/release-bundles');
const DEVELOPMENT_SOURCE =
  /^(bench|dev|e2e|test)\/|^src\/.*\.test\.|node_modules\/(react-native-web|react-dom)\//;
const HERMESC_PATHS = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

function runCommand(executablePath, args) {
  execFileSync(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function readSourcePaths(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
}

function checkSourcePaths(platform, sourcePaths) {
  if (!sourcePaths.includes('index.js')) {
    throw new Error(`The ${platform} source map does not list index.js`);
  }
  const developmentPaths = sourcePaths.filter(sourcePath =>
    DEVELOPMENT_SOURCE.test(sourcePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains development code:\n${developmentPaths.join('\n')}`,
    );
  }
}

function compileBundle(bundlePath, bytecodePath) {
  runCommand(require.resolve(HERMESC_PATHS[process.platform]), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  const sourcePaths = readSourcePaths(bundlePath);
  checkSourcePaths(platform, sourcePaths);
  compileBundle(bundlePath, bytecodePath);
  const megabyteCount = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${megabyteCount} MB of bytecode`,
  );
}
