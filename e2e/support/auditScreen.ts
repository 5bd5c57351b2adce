import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;
const MIN_FONT_SIZE = 12;

const CONTROL_ROLES = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'slider'];
const CONTROL_SELECTOR = [
  'button, a[href], input, textarea',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
].join(', ');

const RAW_VALUE_PATTERNS = {
  UUID: /\b[\da-f]{8}-[\da-f]{4}-/i,
  'enum value': /\b[a-z]+(_[a-z]+)+\b/,
  'unformatted value': /\b(undefined|null|NaN|Infinity|Invalid Date)\b|\[object /,
};

interface Control {
  name: string;
  markup: string;
  width: number;
  height: number;
}

interface TextRun {
  text: string;
  fontSize: number;
}

/** Runs in the page. A screen under the focused one stays mounted, but is not displayed. */
function readScreen(controlSelector: string): { controls: Control[]; textRuns: TextRun[] } {
  const elements = [...document.body.querySelectorAll<HTMLElement>('*')].filter((element) =>
    element.checkVisibility({ visibilityProperty: true }),
  );

  function getSpokenText(node: Node): string {
    if (node instanceof Element) {
      return node.ariaHidden === 'true'
        ? ''
        : (node.ariaLabel ?? [...node.childNodes].map(getSpokenText).join(''));
    }
    return node.textContent ?? '';
  }

  const controls = elements
    .filter(
      (element) => element.matches(controlSelector) && !element.closest('[aria-hidden="true"]'),
    )
    .map((element) => ({
      name: getSpokenText(element).trim(),
      markup: element.outerHTML.slice(0, 200),
      width: element.offsetWidth,
      height: element.offsetHeight,
    }));
  const textRuns = elements
    .filter((element) => element.style.fontFamily !== 'ionicons')
    .filter(
      (element) =>
        element instanceof HTMLInputElement ||
        [...element.childNodes].some((node) => node instanceof Text),
    )
    .map((element) => ({
      text: element instanceof HTMLInputElement ? element.value : element.textContent,
      fontSize: parseFloat(getComputedStyle(element).fontSize),
    }));
  return { controls, textRuns };
}

function listRawValues(text: string): string[] {
  return Object.entries(RAW_VALUE_PATTERNS)
    .filter(([, pattern]) => pattern.test(text))
    .map(([kind]) => `${kind} in "${text}"`);
}

/** Returns one message for each unnamed or small control, small text and raw value on screen. */
export async function auditScreen(page: Page): Promise<string[]> {
  const { controls, textRuns } = await page.evaluate(readScreen, CONTROL_SELECTOR);
  return [
    ...controls
      .filter(({ name }) => name === '')
      .map(({ markup }) => `control has no accessible name: ${markup}`),
    ...controls
      .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
      .map(({ name, width, height }) => `control "${name}" is ${width}x${height} pt`),
    ...textRuns
      .filter(({ fontSize }) => fontSize < MIN_FONT_SIZE)
      .map(({ text, fontSize }) => `text "${text}" is ${fontSize} px`),
    ...controls.flatMap(({ name }) => listRawValues(name)),
    ...textRuns.flatMap(({ text }) => listRawValues(text)),
  ];
}
