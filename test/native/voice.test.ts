import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { PLATFORMS } from '../../dev/phone/phone-context';
import { connectFakePhone } from '../support/fake-phone';

const SEGMENT_PATH = '/documents/00000.aac';
const RANGE = {
  path: '/documents/a.m4a',
  startMs: 0,
  endMs: 3000,
  language: 'en-GB',
};

describe.each(PLATFORMS)('on %s', platform => {
  function loadAdapters() {
    const phone = connectFakePhone(platform);
    const adapters: typeof import('@/native/voice') =
      jest.requireActual('@/native/voice');
    return { phone, ...adapters };
  }

  it('records a segment that joins into an M4A', async () => {
    const { voiceRecorder, audioProcessor } = loadAdapters();
    await voiceRecorder.requestAccess();
    await voiceRecorder.startSegment(SEGMENT_PATH);
    await voiceRecorder.stopSegment();

    await audioProcessor.joinSegments([SEGMENT_PATH], RANGE.path);

    expect(await audioProcessor.getDurationMs(RANGE.path)).toBeCloseTo(
      3000,
      -2,
    );
  });

  it('reports a denied microphone', async () => {
    const { phone, voiceRecorder } = loadAdapters();
    phone.permissions.answer = 'denied';

    expect(await voiceRecorder.requestAccess()).toBe('denied');
  });

  it('rejects with EBUSY during a call', async () => {
    const { phone, voiceRecorder } = loadAdapters();
    await voiceRecorder.requestAccess();
    phone.voiceRecorder.isInCall = true;

    await expect(
      voiceRecorder.startSegment(SEGMENT_PATH),
    ).rejects.toMatchObject({ code: 'EBUSY' });
  });

  it('joins the utterances of a range', async () => {
    const { phone, speechTranscriber } = loadAdapters();
    phone.speechTranscriber.utterances = ['We set off.', '', ' It rained. '];

    expect(await speechTranscriber.transcribeRange(RANGE)).toBe(
      'We set off. It rained.',
    );
  });

  it('refuses a language that is not installed', async () => {
    const { speechTranscriber } = loadAdapters();

    await expect(
      speechTranscriber.transcribeRange({ ...RANGE, language: 'fr-FR' }),
    ).rejects.toMatchObject({ code: 'ENOTSUP' });
  });
});

describe('network recognisers', () => {
  const sources = execFileSync('git', ['ls-files', '*.swift', '*.kt'], {
    encoding: 'utf8',
  })
    .trim()
    .split('\n')
    .map(path => readFileSync(path, 'utf8'))
    .join('\n');

  it('are never created on Android', () => {
    expect(sources).not.toContain('createSpeechRecognizer(');
  });

  it('are ruled out for every request on iOS', () => {
    const requestCount = sources.match(
      /SFSpeech\w+RecognitionRequest\(/g,
    )?.length;

    expect(sources.match(/requiresOnDeviceRecognition = true/g)).toHaveLength(
      Number(requestCount),
    );
  });
});
