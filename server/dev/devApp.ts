import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/app.js';
import type { DevDependencies } from './dependencies.js';

/** The production app, plus CORS for the browser preview and a route that reveals sign-in codes. */
export function createDevApp(dependencies: DevDependencies): Express {
  const app = express();
  app.use(cors({ exposedHeaders: ['Retry-After'] }));

  app.get('/dev/latest-code', (request, response) => {
    const { email } = request.query;
    const signInCode = dependencies.mailer.findLatestCode(
      typeof email === 'string' ? email.trim().toLowerCase() : undefined,
    );
    response.set('Cache-Control', 'no-store');
    if (signInCode) {
      response.json(signInCode);
    } else {
      response.status(404).json({ error: { code: 'not_found', message: 'No code has been sent' } });
    }
  });

  return app.use(createApp(dependencies));
}
