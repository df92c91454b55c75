import { cityByCode } from '@art-jobs/contract/cities/cities';
import { publicJobPath } from '@art-jobs/contract/jobs/links';
import type { JobCard } from '@art-jobs/contract/jobs/schemas';
import { html, jsonForScript, type Html } from './html';
import { jobPosting } from './jobPosting';
import { style } from './style';
import type { Words } from './words';

export interface PageSetting {
  words: Words;
  origin: string;
  timeZone: string;
}

interface Layout {
  title: string;
  head: Html;
  content: Html;
  action: { label: string; href: string };
}

const PREVIEW_LENGTH = 120;
const NOT_INDEXED = html`<meta name="robots" content="noindex" />`;

function layOut(words: Words, { title, head, content, action }: Layout): string {
  return html`<!doctype html>
    <html lang="${words.locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>${title} · ${words.product}</title>
        ${head} ${style}
      </head>
      <body>
        <header><a href="/">${words.product}</a></header>
        <main>
          ${content}
          <p class="note promise">${words.promise}</p>
        </main>
        <footer><a href="${action.href}">${action.label}</a></footer>
      </body>
    </html>`.markup;
}

function salaryOf({ salaryMin, salaryMax }: JobCard): string {
  const figures = [...new Set([salaryMin, salaryMax])];
  return `¥${figures.map((figure) => figure.toLocaleString('en')).join('–')}`;
}

function cityName(words: Words, code: string): string {
  const city = cityByCode(code);
  return city ? words.cityName(city) : code;
}

function contentOf(job: JobCard, facts: string[], { words, timeZone }: PageSetting): Html {
  const { institution } = job;
  const posted = new Date(job.publishedAt!).toLocaleDateString(words.locale, {
    dateStyle: 'medium',
    timeZone,
  });
  const texts = (['description', 'requirements', 'payNote', 'address'] as const).filter(
    (field) => job[field],
  );
  return html`${job.state !== 'open' && html`<section class="closed">${words.closed}</section>`}
    <section>
      <h1>${job.title}</h1>
      <p class="salary"><strong>${salaryOf(job)}</strong> ${words.perMonth}</p>
      <ul class="chips">
        ${facts.map((fact) => html`<li>${fact}</li>`)}
      </ul>
      <p class="note">${words.posted(posted)}</p>
    </section>
    <section class="institution">
      <span class="initial" aria-hidden="true">${[...institution.name].slice(0, 1)}</span>
      <div>
        <h2>${institution.name}</h2>
        <p class="note">
          ${job.verified && html`<span class="badge">✓ ${words.verified}</span>`}
          ${cityName(words, institution.city)}
        </p>
      </div>
    </section>
    ${texts.map(
      (field) =>
        html`<section>
          <h2>${words[field]}</h2>
          <p class="text">${job[field]}</p>
        </section>`,
    )}`;
}

export function renderJobPage(job: JobCard, setting: PageSetting): string {
  const { words, origin } = setting;
  const isOpen = job.state === 'open';
  const url = origin + publicJobPath(job.id);
  const facts = [
    cityName(words, job.city),
    words.disciplines[job.discipline],
    words.types[job.type],
    words.headcount(job.headcount),
  ];
  const title = [job.title, isOpen ? salaryOf(job) : words.closed, job.institution.name].join(
    ' · ',
  );
  const opening = [...job.description.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join('');
  const preview = [...facts, opening].filter(Boolean).join(' · ');
  const posting = html`<script type="application/ld+json">
    ${jsonForScript(jobPosting(job, url))}
  </script>`;
  return layOut(words, {
    title,
    head: html`<link rel="canonical" href="${url}" />
      <meta name="description" content="${preview}" />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content="${words.product}" />
      <meta property="og:locale" content="${words.openGraphLocale}" />
      <meta property="og:url" content="${url}" />
      <meta property="og:title" content="${title}" />
      <meta property="og:description" content="${preview}" />
      ${isOpen ? posting : NOT_INDEXED}`,
    content: contentOf(job, facts, setting),
    action: isOpen
      ? { label: words.open, href: `/jobs/${job.id}` }
      : { label: words.browse, href: '/' },
  });
}

export function renderUnavailablePage(words: Words): string {
  return layOut(words, {
    title: words.unavailable,
    head: NOT_INDEXED,
    content: html`<section>
      <h1>${words.unavailable}</h1>
      <p class="text">${words.unavailableHint}</p>
    </section>`,
    action: { label: words.browse, href: '/' },
  });
}
