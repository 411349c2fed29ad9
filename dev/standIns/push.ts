import express, { Router } from 'express';
import type { PushMessage } from '@domain/inbox/push';
import type { StandIn } from '../stack/standIns';

/** Holds each device's notifications until the local NotificationService collects them. */
export const standIn: StandIn = async () => {
  const waiting = new Map<string, PushMessage[]>();
  const router = Router()
    .post('/', express.json({ limit: '1mb' }), (request, response) => {
      const { tokens, message } = request.body as { tokens: string[]; message: PushMessage };
      for (const token of tokens) waiting.set(token, [...(waiting.get(token) ?? []), message]);
      response.sendStatus(204);
    })
    .get('/:token', ({ params }, response) => {
      response.set({ 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' });
      response.json(waiting.get(params.token) ?? []);
      waiting.delete(params.token);
    });
  return { router, settings: {}, staysWhenLive: true };
};
