import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pressButton } from './app';

export async function openVideoOptions(page: Page) {
  await pressButton(page, 'Present');
  await pressButton(page, 'Save as video');
}

/** Starts from the options. */
export async function downloadVideo(page: Page) {
  await pressButton(page, 'Make the video');
  await page.getByText('Your video is ready').waitFor({ timeout: 150_000 });
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save');
  return readFile(await (await download).path());
}

/** Decodes the frame at each of `times`, in seconds, to a PNG. */
export async function decodeFrames(page: Page, bytes: Buffer, times: number[]) {
  const dataUrls = await page.evaluate(
    async ({ base64, times }) => {
      const video = document.createElement('video');
      video.src = `data:video/mp4;base64,${base64}`;
      await new Promise(resolve => (video.onloadeddata = resolve));
      const canvas = document.createElement('canvas');
      canvas.width = video.videoWidth;
      canvas.height = video.videoHeight;
      const frames = [];
      for (const time of times) {
        video.currentTime = time;
        await new Promise(resolve => (video.onseeked = resolve));
        canvas.getContext('2d').drawImage(video, 0, 0);
        frames.push(canvas.toDataURL());
      }
      return frames;
    },
    { base64: bytes.toString('base64'), times },
  );
  return dataUrls.map(url => Buffer.from(url.split(',')[1], 'base64'));
}

/** Returns the peak amplitude of each second of the audio track. */
export function measureAudioPeaks(page: Page, bytes: Buffer) {
  return page.evaluate(async base64 => {
    const sampleRate = 8000;
    const response = await fetch(`data:video/mp4;base64,${base64}`);
    const audio = await new OfflineAudioContext(
      1,
      1,
      sampleRate,
    ).decodeAudioData(await response.arrayBuffer());
    const samples = audio.getChannelData(0);
    return Array.from({ length: Math.floor(audio.duration) }, (_, second) =>
      Math.max(
        ...samples.subarray(second * sampleRate, (second + 1) * sampleRate),
      ),
    );
  }, bytes.toString('base64'));
}
