import { cityByCode } from '@art-jobs/contract/cities/cities';
import type { JobCard } from '@art-jobs/contract/jobs/schemas';
import type { JobType } from '@art-jobs/contract/vocabulary';
import { html } from './html';

const employmentTypes: Record<JobType, string> = {
  fullTime: 'FULL_TIME',
  partTime: 'PART_TIME',
  intern: 'INTERN',
};

/** Search engines read this one property as HTML, so the employer's text is escaped into it. */
function descriptionOf({ title, description, requirements }: JobCard): string {
  const lines = `${description || title}\n${requirements}`.split('\n').filter(Boolean);
  return html`${lines.map((line) => html`<p>${line}</p>`)}`.markup;
}

/** A schema.org JobPosting. */
export function jobPosting(job: JobCard, url: string): object {
  const city = cityByCode(job.city);
  return {
    '@context': 'https://schema.org',
    '@type': 'JobPosting',
    url,
    identifier: { '@type': 'PropertyValue', name: job.institution.name, value: job.id },
    title: job.title,
    description: descriptionOf(job),
    datePosted: job.publishedAt,
    employmentType: employmentTypes[job.type],
    totalJobOpenings: job.headcount,
    jobBenefits: job.payNote || undefined,
    hiringOrganization: { '@type': 'Organization', name: job.institution.name },
    jobLocation: {
      '@type': 'Place',
      address: {
        '@type': 'PostalAddress',
        streetAddress: job.address || undefined,
        addressLocality: city?.fullName,
        addressRegion: city?.province,
        addressCountry: 'CN',
      },
    },
    baseSalary: {
      '@type': 'MonetaryAmount',
      currency: 'CNY',
      value: {
        '@type': 'QuantitativeValue',
        minValue: job.salaryMin,
        maxValue: job.salaryMax,
        unitText: 'MONTH',
      },
    },
  };
}
