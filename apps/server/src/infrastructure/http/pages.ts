import { readFileSync } from 'node:fs';
import type { Language } from '@brf/contract/values/fields';
import { Eta } from 'eta';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

const eta = new Eta();

/** Compiles an Eta template file. `<%= value %>` escapes HTML. */
export function loadTemplate(templateUrl: URL): (data: object) => string {
  const template = eta.compile(readFileSync(templateUrl, 'utf8'));
  return (data) => eta.render(template, data);
}

const renderLayout = loadTemplate(new URL('page-layout.eta', import.meta.url));

export function getPageLanguage(request: FastifyRequest): Language {
  return new Negotiator(request).language(['sv', 'en']) === 'sv' ? 'sv' : 'en';
}

interface Page {
  language: Language;
  title: string;
  /** The output of a template. It is inserted without escaping. */
  bodyHtml: string;
}

export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('x-robots-tag', 'noindex, nofollow')
    .send(renderLayout(page));
}
