import { randomDigits } from '../../dev/fakes/randomIds';
import { createOperator } from '../../server/src/back-office/operators/manageOperators';
import { openPage } from './browser';
import type { World } from './world';

const DESKTOP = { width: 1280, height: 800 };

/** A new operator. `credentials()` gives what to type into the sign-in form at this moment. */
export async function addOperator(world: World) {
  const email = `operator${randomDigits(6)}@example.com`;
  const password = 'a password for tests';
  const authenticator = await createOperator(world.services, email, password);
  const code = () => authenticator.generate({ timestamp: world.clock.now().getTime() });
  return { email, credentials: () => ({ email, password, code: code() }) };
}

/** Visits pages over HTTP as a browser would: it keeps cookies, follows redirects and sends the last page's CSRF token. */
export function createVisitor(url: string) {
  const cookies = new Map<string, string>();
  let csrfToken = '';

  async function visit(path: string, form?: Record<string, string>) {
    const response = await fetch(url + path, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams({ _csrf: csrfToken, ...form }),
      headers: { cookie: [...cookies.values()].join('; ') },
      redirect: 'manual',
    });
    for (const cookie of response.headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    const html = await response.text();
    const location = response.headers.get('location');
    if (location) return visit(location);

    csrfToken = /name="_csrf" value="([^"]+)"/.exec(html)?.[1] ?? csrfToken;
    const text = html.replace(/(<[^>]+>)+/g, ' ').replaceAll('&#x27;', "'");
    return { path, status: response.status, headers: response.headers, html, text };
  }

  return { cookies, get: (path: string) => visit(path), submit: (path: string, form = {}) => visit(path, form) };
}

/** A visitor who is signed in as a new operator. */
export async function signInToBackOffice(world: World) {
  const operator = await addOperator(world);
  const visitor = createVisitor(world.url);
  await visitor.get('/back-office/sign-in');
  await visitor.submit('/back-office/sign-in', operator.credentials());
  return { ...operator, ...visitor };
}

/** A Chromium page, signed in with these credentials. */
export async function openBackOffice(url: string, { email, password, code }: Record<string, string>) {
  const page = await openPage(`${url}/back-office`, { viewport: DESKTOP });
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByLabel('Code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Sign out' }).waitFor();
  return page;
}
