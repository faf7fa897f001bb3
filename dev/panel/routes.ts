import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { z } from 'zod';
import type { Mailbox } from '../server/mailbox';
import type { World } from '../world/world';
import { panelActionSchema, runAction } from './actions';
import { panelState } from './state';

const here = { root: import.meta.dirname };
const INTER = new URL('.', import.meta.resolve('@expo-google-fonts/inter'));

export const panelRoutes = (world: World, mailbox: Mailbox) =>
  Router()
    .get('/', (_request, response) => response.sendFile('index.html', here))
    .get('/panel/panel.css', (_request, response) => response.sendFile('panel.css', here))
    .use('/panel/fonts', express.static(fileURLToPath(INTER)))
    .get('/panel/state', (_request, response) => response.json(panelState(world, mailbox)))
    .post('/panel/actions', express.json({ limit: '5mb' }), (request, response) => {
      try {
        runAction(world, panelActionSchema.parse(request.body));
        response.sendStatus(204);
      } catch (error) {
        const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
        response.status(400).type('text').send(`That could not be used.\n${cause}`);
      }
    });
