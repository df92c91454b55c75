import type { Session } from '@art-jobs/contract/accounts/schemas';
import type { Page, Request } from '@playwright/test';
import type { TFunction } from 'i18next';
import { stackRoutes, tabPaths } from '../../mobile/app/routes';
import { expect } from '../support';
import type { World } from './world';

const paths: Record<string, string> = {
  ...tabPaths,
  ...Object.fromEntries(Object.entries(stackRoutes).map(([name, { path }]) => [name, path])),
};

/** A screen without a path of its own is its user's home. */
export function pathOf(screen: string, { params, tokens }: World): string {
  const values: World['params'] = { ...params, token: tokens[screen as keyof typeof tokens] };
  return `/${(paths[screen] ?? '').replace(/:(\w+)/g, (_, name: string) => values[name]!)}`;
}

/** Moves through the app without reloading it, and waits until each view has its data. */
export class Visitor {
  private readonly requests = new Set<Request>();
  private page!: Page;

  constructor(private readonly t: TFunction) {}

  readonly watch = async (page: Page): Promise<void> => {
    this.page = page;
    page.on('request', (request) => this.requests.add(request));
    page.on('requestfinished', (request) => this.requests.delete(request));
    page.on('requestfailed', (request) => this.requests.delete(request));
  };

  /** As when another tab signs in. */
  async become(session: Session | undefined): Promise<void> {
    await this.settle();
    if (!session) return;
    const loaded = this.page.waitForResponse(/\/api\/me$/);
    await this.page
      .evaluate(`localStorage['artjobs:session'] = ${JSON.stringify(JSON.stringify(session))};
      dispatchEvent(new StorageEvent('storage', { key: 'artjobs:session' }))`);
    await loaded;
    await this.settle();
  }

  async go(path: string): Promise<void> {
    await this.page.evaluate(
      `history.pushState(null, '', '${path}'); dispatchEvent(new PopStateEvent('popstate'))`,
    );
    await this.settle();
    expect(new URL(this.page.url()).pathname).toBe(path);
    await expect(this.page.getByText(this.t('common.retry')).filter({ visible: true })).toHaveCount(
      0,
    );
  }

  async tap(keys: string[]): Promise<void> {
    for (const key of keys) {
      const label = this.t(key as 'common.back');
      const start = label.replace(/[?.]/g, '\\$&').replace(/{{.*?}}/g, '.+');
      const name = new RegExp(`^${start}`);
      const dialogs = this.page.getByRole('dialog');
      const within = (await dialogs.count()) > 0 ? dialogs.last() : this.page;
      const button = within.getByRole('button', { name });
      const tab = within.getByRole('tab', { name: label, exact: true });
      await button.or(tab).first().dispatchEvent('click');
      await this.settle();
    }
  }

  async closeOverlays(): Promise<void> {
    await expect(async () => {
      await this.page.keyboard.press('Escape');
      expect(await this.page.locator('[aria-modal=true]').count()).toBe(0);
    }).toPass({ intervals: [20] });
  }

  async settle(): Promise<void> {
    const isBusy = `new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))).then(() =>
      !document.querySelector('[role=heading]') ||
      [...document.querySelectorAll('[aria-modal=true]')].at(-1)?.role === null ||
      [...document.querySelectorAll('[role=progressbar][aria-label="${this.t('common.loading')}"]')].some((spinner) => spinner.checkVisibility({ visibilityProperty: true })))`;
    const awaited = async (): Promise<string[]> =>
      (await this.page.evaluate(isBusy))
        ? ['the screen']
        : [...this.requests].map((each) => each.url());
    await expect.poll(awaited, { intervals: [20] }).toEqual([]);
  }
}
