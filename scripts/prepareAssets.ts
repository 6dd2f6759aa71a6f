// Fills assets/generated, the directory that Gradle, Xcode and the preview bundle.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/generated');
const PRETENDARD_DIRECTORY = 'node_modules/pretendard-jp/dist/public/static';
const GOOGLE_FONTS_DIRECTORY = 'node_modules/@expo-google-fonts';

// Android finds a font by file name and iOS by PostScript name, so the two are made equal.
const FONT_SOURCES = {
  'PretendardJP-Regular.otf': `${PRETENDARD_DIRECTORY}/PretendardJP-Regular.otf`,
  'PretendardJP-SemiBold.otf': `${PRETENDARD_DIRECTORY}/PretendardJP-SemiBold.otf`,
  'PretendardJP-Bold.otf': `${PRETENDARD_DIRECTORY}/PretendardJP-Bold.otf`,
  'NotoSerifJP-Regular.ttf': `${GOOGLE_FONTS_DIRECTORY}/noto-serif-jp/400Regular/NotoSerifJP_400Regular.ttf`,
  'NotoSerifJP-Bold.ttf': `${GOOGLE_FONTS_DIRECTORY}/noto-serif-jp/700Bold/NotoSerifJP_700Bold.ttf`,
  'NotoSansJP-Regular.ttf': `${GOOGLE_FONTS_DIRECTORY}/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf`,
  'NotoSansJP-Bold.ttf': `${GOOGLE_FONTS_DIRECTORY}/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf`,
  'ZenMaruGothic-Regular.ttf': `${GOOGLE_FONTS_DIRECTORY}/zen-maru-gothic/400Regular/ZenMaruGothic_400Regular.ttf`,
  'ZenMaruGothic-Bold.ttf': `${GOOGLE_FONTS_DIRECTORY}/zen-maru-gothic/700Bold/ZenMaruGothic_700Bold.ttf`,
};

const DATA_SOURCES = {
  'dictionary.sqlite': 'assets/dictionary/dictionary.sqlite.gz',
  'context-model.onnx': 'assets/model/context-model.onnx',
};

/** Rebuilds outputPath from the content of inputPath, unless it is newer than inputPath. */
function updateFile(
  inputPath: string,
  outputPath: string,
  convertContent: (content: Buffer) => Buffer | string = content => content,
): void {
  if (existsSync(outputPath) && statSync(outputPath).mtimeMs > statSync(inputPath).mtimeMs) {
    return;
  }
  const temporaryPath = `${outputPath}.tmp`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(temporaryPath, convertContent(readFileSync(inputPath)));
  renameSync(temporaryPath, outputPath);
}

function computeChecksum(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

for (const [fileName, source] of Object.entries(FONT_SOURCES)) {
  updateFile(path.join(ROOT_DIRECTORY, source), path.join(OUTPUT_DIRECTORY, 'fonts', fileName));
}

for (const [fileName, source] of Object.entries(DATA_SOURCES)) {
  const sourcePath = path.join(ROOT_DIRECTORY, source);
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  updateFile(sourcePath, outputPath, source.endsWith('.gz') ? gunzipSync : undefined);
  // Android versions and verifies its installed copy with this checksum.
  updateFile(outputPath, `${outputPath}.sha256`, computeChecksum);
}
