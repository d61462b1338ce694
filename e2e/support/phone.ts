import {expect} from '@playwright/test';
import type {FileChooser, Page} from '@playwright/test';
import type {DeviceState} from '../../dev/preview/device';

type Label = string | RegExp;

/** One simulated phone. Strings match exactly, and only what is on screen. */
export class Phone {
  constructor(readonly page: Page) {}

  getText(text: Label) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  getButton(name: Label) {
    return this.page.getByRole('button', {name, exact: true});
  }

  getField(label: Label) {
    return this.page
      .getByLabel(label, {exact: true})
      .and(this.page.locator('input, textarea'))
      .filter({visible: true});
  }

  /** Event Home's bar. Its `aria-valuenow` is the checked-in headcount. */
  getCapacityBar() {
    return this.page.getByRole('progressbar', {name: 'Capacity'});
  }

  tapButton(name: Label) {
    return this.getButton(name).click();
  }

  /** Chooses a chip, a segment or a sheet's option. */
  selectOption(name: Label) {
    return this.page.getByRole('radio', {name, exact: true}).click();
  }

  /** Taps the backdrop above the open sheet. */
  closeSheet() {
    return this.getButton('Close').click({position: {x: 10, y: 10}});
  }

  /** Taps the button that opens the file picker, and picks `file`. */
  async pickFile(
    buttonName: Label,
    file: Parameters<FileChooser['setFiles']>[0],
  ) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButton(buttonName);
    await (await fileChooser).setFiles(file);
  }

  async openEvent(eventName: string) {
    await this.page.getByRole('button', {name: eventName}).click();
    await expect(this.getCapacityBar()).toBeVisible();
  }

  getDeviceState() {
    return this.page.evaluate(() => window.previewDevice.getState());
  }

  setDeviceState(state: Partial<DeviceState>) {
    return this.page.evaluate(
      value => window.previewDevice.setState(value),
      state,
    );
  }

  async scanCode(code: string) {
    await this.page.waitForFunction(
      () => window.previewDevice.getState().isCameraActive,
    );
    await this.page.evaluate(
      value => window.previewDevice.scannedCodes.emit(value),
      code,
    );
  }

  setOffline(isOffline: boolean) {
    return this.page.context().setOffline(isOffline);
  }
}
