import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';

import type { CommandInput, CommandName } from '@/domain/commands/registry';

import type { NetworkCondition } from './types';

type Name = string | RegExp;

const CONTROL_ROLES = ['button', 'tab', 'radio', 'menuitem', 'checkbox', 'switch', 'link'] as const;
const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 30;
/** Longer than the app's transitions and the query client's retry delay. */
const SETTLE_TIME_MS = 500;

/** Runs in the page. Returns whether a tap can reach element, scrolling to it if necessary. */
function revealElement(element: Element): boolean {
  return [false, true].some((shouldScroll) => {
    if (shouldScroll) element.scrollIntoView({ block: 'center', inline: 'nearest' });
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}

/** Operates the app as a user does, through roles and labels. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
    private readonly saveScreenshots: (name: string) => Promise<void>,
  ) {}

  /** Saves the current screen in every requested variant. */
  async capture(name: string): Promise<void> {
    await this.page.mouse.move(0, 0);
    await this.page.waitForTimeout(SETTLE_TIME_MS);
    await this.saveScreenshots(name);
  }

  /** Taps the control with that exact name, or else the first whose name contains it. */
  async tap(name: Name): Promise<void> {
    const control = await this.findUncovered((exact) =>
      CONTROL_ROLES.map((role) => this.page.getByRole(role, { name, exact })).reduce(
        (union, locator) => union.or(locator),
      ),
    );
    await control.click();
  }

  async fill(label: Name, text: string): Promise<void> {
    const field = await this.findUncovered((exact) =>
      this.page.getByLabel(label, { exact }).and(this.page.locator('input, textarea')),
    );
    await field.fill(text);
  }

  /** Opens a date or time field and confirms value, `YYYY-MM-DD` or `HH:mm`. */
  async pickDateTime(label: Name, value: string): Promise<void> {
    await this.tap(label);
    await this.page.locator('input[type=date], input[type=time]').fill(value);
    await this.tap(this.t('common.done'));
  }

  async waitForText(text: Name): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Scrolls whatever is in the middle of the screen; to its end by default. */
  async scroll(distance = 10_000): Promise<void> {
    await this.page.waitForTimeout(SETTLE_TIME_MS);
    await this.page.mouse.move(195, 480);
    await this.page.mouse.wheel(0, distance);
  }

  /** Affects the requests that start from now on, so call it before opening the screen. */
  async setNetwork(condition: NetworkCondition): Promise<void> {
    await this.page.waitForTimeout(SETTLE_TIME_MS);
    await this.page.evaluate((value) => globalThis.scenarioRuntime.setNetwork(value), condition);
  }

  /** Runs a command on the server, as if from another person's phone. */
  async runCommand<Command extends CommandName>(
    actor: { id: string },
    name: Command,
    input: CommandInput<Command>,
  ): Promise<void> {
    const request: unknown = { commandId: crypto.randomUUID(), name, input };
    await this.page.evaluate(
      async (call) => {
        const { server, services } = globalThis.scenarioRuntime;
        await server.executeCommand(call.actorId, call.request, services.clock.getNow());
      },
      { actorId: actor.id, request },
    );
  }

  /** Skips matches that are behind a dialog or sheet. */
  private async findUncovered(createLocator: (exact: boolean) => Locator): Promise<Locator> {
    await createLocator(false).first().waitFor({ state: 'attached' });
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
      for (const locator of [createLocator(true), createLocator(false)]) {
        for (const [index, handle] of (await locator.elementHandles()).entries()) {
          if (await handle.evaluate(revealElement)) return locator.nth(index);
        }
      }
      await this.page.waitForTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`Every match is covered or disabled: ${createLocator(false)}`);
  }
}
