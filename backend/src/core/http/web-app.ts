import type { NestExpressApplication } from '@nestjs/platform-express';
import express, { type Response } from 'express';

const HASHED_NAME = /[-.][\da-f]{32}(@\dx)?\.\w+$/;

function setHeaders(response: Response, path: string): void {
  response.setHeader(
    'Cache-Control',
    HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

export function serveWebApp(app: NestExpressApplication, webDir: string): void {
  const pages = express.Router();
  pages.use(express.static(webDir, { setHeaders }));
  // A link into the app gets its one page; a missing file stays a 404.
  pages.get(/^[^.]*$/, (_, response) => {
    setHeaders(response, 'index.html');
    response.sendFile('index.html', { root: webDir });
  });
  app.use('/app', pages);
  app
    .getHttpAdapter()
    .getInstance()
    .get('/', (_, response) => response.redirect('/app/'));
}
