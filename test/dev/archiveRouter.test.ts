import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import axios from 'axios';
import express from 'express';
import { sampleWorks } from '../../dev/fixtures/sampleCatalogue';
import { createArchiveRouter } from '../../dev/server/archiveRouter';
import { createWorkSource } from '../../src/api/workSource';
import { selectDownload } from '../../src/store/downloadsSlice';
import { downloadWork } from '../../src/store/downloadsThunks';
import { createTestApp } from '../support/createTestApp';

const LOCAL_WORK = {
  ...sampleWorks[0],
  id: '7',
  fileUrl: 'https://www.aozora.gr.jp/cards/000001/files/7_txt_2.zip',
};
const ABSENT_WORK = { ...LOCAL_WORK, id: '8', fileUrl: LOCAL_WORK.fileUrl.replace('7_', '8_') };
const WORKS = [...sampleWorks, LOCAL_WORK, ABSENT_WORK];

let server: Server;
let textDirectory: string;

beforeAll(async () => {
  textDirectory = mkdtempSync(path.join(tmpdir(), 'fumikura-'));
  const workDirectory = path.join(textDirectory, 'cards/000001/files/7_txt_1');
  mkdirSync(workDirectory, { recursive: true });
  writeFileSync(path.join(workDirectory, '7_txt_1.txt'), 'Title\nAuthor\n\nBody');
  const router = createArchiveRouter({ textDirectory, isUpstreamEnabled: false });
  server = express().use(router).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterAll(() => {
  server.close();
  rmSync(textDirectory, { recursive: true });
});

async function downloadThroughRouter(workId: string, fault = 'none') {
  const httpClient = axios.create({ proxy: false, headers: { 'x-download-fault': fault } });
  const { port } = server.address() as AddressInfo;
  httpClient.interceptors.request.use(config => {
    config.url = config.url?.replace('https://', `http://127.0.0.1:${port}/`);
    return config;
  });
  const workSource = createWorkSource({
    httpClient,
    getWork: id => WORKS.find(work => work.id === id),
  });
  const { dispatch, getState } = await createTestApp({ services: { workSource } });
  await dispatch(downloadWork(workId));
  return selectDownload(getState(), workId);
}

test.each(sampleWorks)('the sample $id downloads with its catalogue length', async work => {
  expect(await downloadThroughRouter(work.id)).toMatchObject({
    status: 'ready',
    charCount: work.charCount ?? expect.any(Number),
  });
});

test('a work is served from any revision in the text directory', async () => {
  expect(await downloadThroughRouter(LOCAL_WORK.id)).toMatchObject({
    status: 'ready',
    charCount: 4,
  });
});

test('a work that is nowhere fails', async () => {
  expect(await downloadThroughRouter(ABSENT_WORK.id)).toMatchObject({ status: 'failed' });
});

test('a stale URL is recovered', async () => {
  expect(await downloadThroughRouter('900001', 'staleUrl')).toMatchObject({ status: 'ready' });
});

test.each([
  ['900001', 'refused'],
  ['900001', 'notFound'],
  ['900001', 'truncated'],
  ['900001', 'corrupt'],
  ['ndl-9000009', 'truncated'],
  ['ndl-9000009', 'corrupt'],
])('work %s with the fault "%s" is a transfer failure', async (workId, fault) => {
  expect(await downloadThroughRouter(workId, fault)).toEqual({
    status: 'failed',
    reason: 'transfer',
  });
});
