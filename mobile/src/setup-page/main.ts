// The script of public/setup/page.html. It stands apart from the app, which cannot start over plain HTTP.
import type { SetupDetails } from '@point-sale/core/access/setup';
import theme from '../constants/theme.json';
import { guessDevice } from './device';

const PROBE_EVERY = 1500;
const PROBE_TIMEOUT = 6000;

const all = <E extends HTMLElement>(selector: string) => Array.from(document.querySelectorAll<E>(selector));
const byId = <E extends HTMLElement>(id: string) => document.getElementById(id) as E;
const show = (id: string) => all('section').forEach((section) => (section.hidden = section.id !== id));

function applyTheme() {
  const colors = matchMedia('(prefers-color-scheme: dark)').matches ? theme.dark : theme.light;
  for (const [name, color] of Object.entries(colors)) document.body.style.setProperty(`--${name}`, color);
}

function showStepsFor(device: string) {
  byId<HTMLSelectElement>('device').value = device;
  for (const steps of all('[data-device]')) steps.hidden = !steps.matches(`[data-device~='${device}']`);
  // Safari offers to install only a certificate that it opens. The others need it as a file.
  byId('certificate').toggleAttribute('download', device !== 'ios');
}

/** A call fails until the device trusts the certificate, and a browser does not say why. */
function answers(origin: string): Promise<boolean> {
  const patience = new AbortController();
  setTimeout(() => patience.abort(), PROBE_TIMEOUT);
  return fetch(`${origin}/setup/probe`, { mode: 'no-cors', signal: patience.signal }).then(
    () => true,
    () => false,
  );
}

function leadTo(origin: string, { byAddress = false } = {}) {
  byId<HTMLAnchorElement>('till').href = origin;
  byId('by-address').hidden = !byAddress;
  show('ready');
}

/** A till's data belongs to its origin, so the name, which outlasts the address, gets every chance first. */
async function awaitTrust(atName: string, atAddress: string): Promise<void> {
  const addressAnswers = await answers(atAddress);
  if (await answers(atName)) return leadTo(atName);
  if (addressAnswers) leadTo(atAddress, { byAddress: true });
  setTimeout(() => void awaitTrust(atName, atAddress), PROBE_EVERY);
}

async function start() {
  const { https, overOwnHttps } = (await (await fetch('/setup/details')).json()) as SetupDetails;
  const hasOtherHttps = location.protocol === 'https:' && !overOwnHttps;
  if (!https || hasOtherHttps) return isSecureContext ? leadTo(location.origin) : show('no-https');

  const till = new URL(https.tillUrl);
  const facts = { name: till.hostname, port: till.port || '443', address: location.hostname };
  for (const [fact, text] of Object.entries(facts)) {
    all(`[data-fill='${fact}']`).forEach((blank) => (blank.textContent = text));
  }
  show('trust');
  await awaitTrust(till.origin, `https://${facts.address}:${facts.port}`);
}

applyTheme();
showStepsFor(guessDevice(navigator));
byId('device').addEventListener('change', () => showStepsFor(byId<HTMLSelectElement>('device').value));
start().catch(() => show('no-answer'));
