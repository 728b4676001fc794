import {
  type CDPSession,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import type { LaunchOptions } from '../../dev/preview/automation';
import type { SwitchValues } from '../../dev/switches';
import { TODAY } from './today';

export { TODAY };

export interface Point {
  x: number;
  y: number;
}

export interface TouchPoint extends Point {
  id: number;
}

/** Drives the preview as a user would. Browser tests, screenshots and benchmarks share it. */
export class AppDriver {
  private session: CDPSession | undefined;

  constructor(
    readonly page: Page,
    private readonly baseUrl: string,
  ) {}

  /** Opens `path`. The options of the first launch apply; later launches keep the stored data. */
  async launch(path: string, options: LaunchOptions = {}): Promise<void> {
    await this.page.addInitScript(
      json => {
        window.thocketLaunchOptions = JSON.parse(json);
      },
      JSON.stringify({ dateTime: `${TODAY}T10:00:00`, ...options }),
    );
    await this.page.goto(this.baseUrl + path);
    await this.page
      .locator('[data-testid$="-screen"]:visible')
      .first()
      .waitFor();
  }

  /** Finds visible elements only: covered screens stay mounted in the stack. */
  getElement(testId: string | RegExp): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async tapElement(testId: string): Promise<void> {
    await this.getElement(testId).tap();
  }

  /** Scrolls a virtualised list by one window at a time until it mounts the element. */
  async scrollUntilVisible(listTestId: string, testId: string): Promise<void> {
    await expect(async () => {
      await this.getElement(listTestId).evaluate(list => {
        list.scrollTop += list.clientHeight;
      });
      await this.getElement(testId).waitFor({ timeout: 500 });
    }).toPass({ intervals: [0], timeout: 60_000 });
  }

  async getCenter(testId: string): Promise<Point> {
    const box = await this.getElement(testId).boundingBox();
    if (!box) {
      throw new Error(`Element "${testId}" has no bounding box`);
    }
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  /** Sends a real multi-touch event. For `touchEnd`, `touchPoints` lists the fingers to lift. */
  async dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    touchPoints: TouchPoint[],
  ): Promise<void> {
    this.session ??= await this.page.context().newCDPSession(this.page);
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Presses and releases a key, which takes touches through the keyboard's one gesture. */
  async tapKey(testId: string): Promise<void> {
    const { x, y } = await this.getCenter(testId);
    await this.page.touchscreen.tap(x, y);
  }

  async setSwitches(values: Partial<SwitchValues>): Promise<void> {
    await this.page.evaluate(
      next => window.thocketDev.switches.setState(next),
      values,
    );
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.page.evaluate(
      ms => window.thocketDev.standIns.clock.advanceTime(ms),
      durationMs,
    );
  }
}
