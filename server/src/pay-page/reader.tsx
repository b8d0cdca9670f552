import { languageSchema } from '@qris/core/api/fields';
import type { Language } from '@qris/core/rules/language';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { createContext, useContext, type ReactElement } from 'react';
import { z } from 'zod';
import { sendDocument } from '../web/Document';
import { texts, type Text } from './text';

const choiceSchema = z.object({ lang: languageSchema });
/** Browsers list languages in order of preference. */
const FIRST_KNOWN_LANGUAGE = /(?:^|, ?)(id|en)\b/;

const LanguageContext = createContext<Language>('id');

export function sendToPayer(reply: FastifyReply, page: ReactElement): FastifyReply {
  return sendDocument(reply, <LanguageContext value={languageOf(reply.request)}>{page}</LanguageContext>);
}

export function useReader(): { language: Language; text: Text } {
  const language = useContext(LanguageContext);
  return { language, text: texts[language] };
}

/** The payer's choice, else the browser's, else Indonesian. */
export function languageOf({ query, headers }: FastifyRequest): Language {
  const preferred = FIRST_KNOWN_LANGUAGE.exec(headers['accept-language'] ?? '')?.[1];
  return choiceSchema.safeParse(query).data?.lang ?? (preferred === 'en' ? 'en' : 'id');
}

export function inLanguage(path: string, language: Language): string {
  return `${path}?lang=${language}`;
}
