import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { awaitReply, faultOf, POINTS_AT_FIELDS } from './faultOf';

const planted = Fastify()
  .get('/throws', () => Promise.reject(new Error('Planted')))
  .get('/hangs', () => new Promise(() => {}))
  .get('/takes', () => ({ amount: -1 }))
  .get('/mute', (_request, reply) => reply.status(400).send())
  .get('/unmarked', (_request, reply) => reply.status(422).send(`<h1>${POINTS_AT_FIELDS}</h1>`));

test.each([
  ['/throws', 'fails', 10_000],
  ['/hangs', 'hangs', 10],
  ['/mute', 'refuses without a reason', 10_000],
  ['/unmarked', 'refuses without a reason', 10_000],
])('a bug planted in %s is caught', async (url, fault, patienceMs) => {
  expect(faultOf(await awaitReply(planted.inject(url), patienceMs))).toBe(fault);
});

test('a route that takes what it must refuse is caught', async () => {
  expect(faultOf(await planted.inject('/takes'), { mustRefuse: true })).toBe('is taken');
});
