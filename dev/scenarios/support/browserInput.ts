// Operates the browser preview as a viewer would. A phone has no DOM, so there
// each function logs the step for the developer to take.
import { waitUntil } from './waitUntil';

export async function pressButton(label: string): Promise<void> {
  if (typeof document === 'undefined') return console.info(`Tap "${label}"`);
  (await findControl(label)).click();
}

export async function typeText(label: string, text: string): Promise<void> {
  if (typeof document === 'undefined') {
    return console.info(`Type "${text}" into "${label}"`);
  }
  const input = (await findControl(label)) as HTMLInputElement;
  input.select();
  input.setRangeText(text);
  input.dispatchEvent(new Event('input', { bubbles: true }));
  input.blur();
}

/** Finds the topmost visible control whose label is `label`, or starts with it and a comma. */
function findControl(label: string): Promise<HTMLElement> {
  const selector = `[aria-label="${label}"], [aria-label^="${label},"]`;
  return waitUntil(`the control "${label}"`, () =>
    [...document.querySelectorAll<HTMLElement>(selector)].findLast(
      element =>
        !element.closest('[aria-hidden="true"], [aria-disabled="true"]'),
    ),
  );
}
