import './font-scale';
import './polyfills';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { PhoneFrame } from './PhoneFrame';
import { createPreviewServices } from './preview-services';
import { callDevice } from './remote-device';
import { SCENARIOS } from './scenario';

const MIN_FRAMED_WIDTH = 700;

const params = new URLSearchParams(location.search);
const scenarioName = params.get('scenario') ?? 'demo';
const deviceIdKey = `deviceId:${scenarioName}`;
const root = createRoot(
  document.body.appendChild(document.createElement('div')),
);

/** Each browser profile has one phone for each scenario, which lasts across reloads. */
function getDeviceId(): string {
  const deviceId = localStorage.getItem(deviceIdKey) ?? crypto.randomUUID();
  localStorage.setItem(deviceIdKey, deviceId);
  return deviceId;
}

function resetDevice(): void {
  localStorage.removeItem(deviceIdKey);
  location.reload();
}

async function launchApp(): Promise<void> {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) {
    throw new Error(
      `scenario ${scenarioName} is not one of: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const deviceId = getDeviceId();
  await callDevice(deviceId, 'host', 'launchDevice', [scenario.seed]);
  const services = createPreviewServices(deviceId);
  performance.mark('launch');
  root.render(
    <App
      services={{ ...services, ...scenario.overrideServices?.(services) }}
    />,
  );
}

const isFramed =
  window.top === window &&
  innerWidth >= MIN_FRAMED_WIDTH &&
  params.get('frame') !== 'off';

if (isFramed) {
  document.getElementById('launch-screen')?.remove();
  root.render(<PhoneFrame scenarioName={scenarioName} onReset={resetDevice} />);
} else {
  launchApp().catch((error: unknown) => {
    document.body.textContent = String(error);
  });
}
