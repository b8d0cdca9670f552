import type { Language } from '@qris/core/rules/language';
import type { FastifyReply } from 'fastify';
import type { ReactElement, ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

type Props = { title: string; stylesheet: string; language?: Language; head?: ReactNode; children: ReactNode };

/** `stylesheet` names a file in `public/`, which adds to `base.css`. */
export function Document({ title, stylesheet, language = 'en', head, children }: Props): ReactElement {
  return (
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{title}</title>
        <link rel="icon" href="/assets/icon.svg" />
        <link rel="stylesheet" href="/assets/base.css" />
        <link rel="stylesheet" href={`/assets/${stylesheet}`} />
        {head}
      </head>
      <body>{children}</body>
    </html>
  );
}

export function sendDocument(reply: FastifyReply, document: ReactElement): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>${renderToStaticMarkup(document)}`);
}
