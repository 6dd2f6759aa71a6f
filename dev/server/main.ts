// Usage: npm run dev -- [--port 8081] [--release] [--offline]
import express from 'express';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { getTextDirectory } from '../../scripts/shared/corpus';
import { createArchiveRouter } from './archiveRouter';
import { createBundleMiddleware, getBundlePath } from './previewBundler';
import { buildStyles } from './previewStyles';
import { createWikipediaRouter } from './wikipediaRouter';

async function startServer(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '8081' },
      offline: { type: 'boolean', default: false },
      release: { type: 'boolean', default: false },
    },
  });
  const bundlePath = getBundlePath(values.release);
  const app = express();

  app.get('/', (_request, response) => response.sendFile('frame.html', { root: 'dev/preview' }));
  app.get('/app', (_request, response) => response.sendFile('app.html', { root: 'dev/preview' }));
  app.get('/app.js', (_request, response) => response.redirect(bundlePath));
  app.get('/styles.css', async (_request, response) => {
    response.type('css').send(await buildStyles());
  });
  app.use('/generated', express.static('assets/generated'));
  app.use('/vendor/sql.js', express.static('node_modules/sql.js/dist'));
  app.use('/vendor/onnxruntime', express.static('node_modules/onnxruntime-web/dist'));
  app.use('/remote/:archive', createWikipediaRouter());
  app.use('/remote/fixtures', createArchiveRouter({ isUpstreamEnabled: false }));
  app.use(
    '/remote/all',
    createArchiveRouter({ textDirectory: getTextDirectory(), isUpstreamEnabled: !values.offline }),
  );
  app.use(await createBundleMiddleware());

  await once(app.listen(Number(values.port), 'localhost'), 'listening');
  const address = `http://localhost:${values.port}`;
  console.log('Bundling the app. The first run takes a minute or two.');
  await (await fetch(address + bundlePath)).arrayBuffer();
  app.get('/ready', (_request, response) => response.sendStatus(200));
  console.log(`\nFumikura is running at ${address}\n`);
}

startServer().catch((error: Error) => {
  console.error(error);
  process.exit(1);
});
