import type {Page} from '@playwright/test';
import {
  CAMERA_FRAME_EVENT,
  switches,
  type CameraFrame,
  type SwitchName,
} from '../../dev/browser/shared/controls';
import {PHONE_PATH} from '../../dev/browser/shared/paths';

/** Opens the app alone, filling the viewport. */
export async function openPhone(page: Page) {
  await page.goto(PHONE_PATH);
}

/** Waits for the camera to be on, then shows it a code for that many frames. No timer is involved. */
export async function holdUp(page: Page, payload: string, {times = 1} = {}) {
  await page.locator('[data-camera=on]').waitFor({state: 'attached'});
  const frame: CameraFrame = {payload, inFocus: true};
  for (let shown = 0; shown < times; shown++) {
    await page.evaluate(
      ({type, detail}) => window.dispatchEvent(new CustomEvent(type, {detail})),
      {type: CAMERA_FRAME_EVENT, detail: frame},
    );
  }
}

/** Flips one of the dev page's switches for a phone page that is open alone. */
export async function setSwitch(page: Page, name: SwitchName, isOn: boolean) {
  await page.evaluate(
    ({key, value}) => {
      localStorage.setItem(key, value);
      window.dispatchEvent(new StorageEvent('storage', {key}));
    },
    {key: switches[name].key, value: JSON.stringify(isOn)},
  );
}
