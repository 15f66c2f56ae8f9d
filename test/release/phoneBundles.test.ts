import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '../support/expoCli';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

const outputDirectory = createTemporaryDirectory();

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function readMetadata(platform) {
  return readOutputJson('metadata.json').fileMetadata[platform];
}

beforeAll(() => {
  runExpo(['export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory]);
}, 900_000);

describe.each(['ios', 'android'])('the exported %s bundle', (platform) => {
  test('contains no development or test code', () => {
    const { sources } = readOutputJson(`${readMetadata(platform).bundle}.map`);
    const projectSources = sources.filter((source) => !source.includes('node_modules'));
    expect(projectSources).toContain('/src/services/systemSharing.ts');
    expect(
      projectSources.filter((source) => /\/(dev|test|e2e|bench|__tests__)\//.test(source)),
    ).toEqual([]);
  });

  test('contains one icon font', () => {
    expect(readMetadata(platform).assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(1);
  });
});
