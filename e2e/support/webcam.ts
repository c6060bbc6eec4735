import {writeFile} from 'node:fs/promises';
import {chromium, type Page} from '@playwright/test';
import {switches} from '../../dev/browser/shared/controls';
import {chromiumOptions} from './chromium';
import {qrVideo} from './qrVideo';

export type Webcam = {shows: string} | 'denied' | 'missing';

const FAKE_DEVICE = '--use-fake-device-for-media-stream';

async function flagsFor(webcam: Webcam, videoFile: string) {
  if (webcam === 'denied') {
    return [FAKE_DEVICE];
  }
  if (webcam === 'missing') {
    return [`${FAKE_DEVICE}=device-count=0`];
  }
  await writeFile(videoFile, qrVideo(webcam.shows));
  return [FAKE_DEVICE, `--use-file-for-fake-video-capture=${videoFile}`];
}

/** A blank page in a Chromium of its own, in which the app uses the webcam and not the stand-in camera. */
export async function launchWebcamPage(
  siteUrl: string,
  webcam: Webcam,
  videoFile: string,
): Promise<Page> {
  const flags = await flagsFor(webcam, videoFile);
  const browser = await chromium.launch(chromiumOptions(flags));
  const localStorage = [{name: switches.webcam.key, value: 'true'}];
  const context = await browser.newContext({
    baseURL: siteUrl,
    storageState: {cookies: [], origins: [{origin: siteUrl, localStorage}]},
  });
  // Whatever is not granted is denied.
  await context.grantPermissions(webcam === 'denied' ? [] : ['camera']);
  return context.newPage();
}
