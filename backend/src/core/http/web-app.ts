import type { NestExpressApplication } from '@nestjs/platform-express';
import express from 'express';

export function serveWebApp(app: NestExpressApplication, webDir: string): void {
  const router = express.Router();
  router.get('/', (_, response) => response.redirect('/app/'));
  router.use('/app', express.static(webDir));
  // A link into the app gets its one page; a missing file stays a 404.
  router.get(/^\/app\/[^.]*$/, (_, response) =>
    response.sendFile('index.html', { root: webDir }),
  );
  app.use(router);
}
