/** Lists the accessibility violations of the current screen. It runs in the browser, so it must be self-contained. */
export function findViolations(): string[] {
  const MIN_TARGET_SIZE = 48;
  const CONTROL_ROLES = [
    'button',
    'checkbox',
    'link',
    'radio',
    'searchbox',
    'switch',
    'tab',
    'textbox',
  ];
  // react-native-web gives every pressable view a tabindex, and the focus guards of a modal too.
  const CONTROL_SELECTOR = [
    'input, textarea, [tabindex="0"]:not([role="presentation"])',
    ...CONTROL_ROLES.map(role => `[role="${role}"]`),
  ].join();
  // Icon glyphs are in the private use areas, which are neither letters nor digits.
  const READABLE_TEXT = /[\p{L}\p{N}]/u;

  function findExposedElements(selector: string): HTMLElement[] {
    return [...document.querySelectorAll<HTMLElement>(selector)].filter(
      element =>
        element.offsetParent !== null &&
        !element.closest('[aria-hidden="true"]'),
    );
  }

  const sheet = findExposedElements('[aria-modal] [role="dialog"]')
    .filter(dialog => !dialog.hasAttribute('aria-modal'))
    .at(-1);

  return findExposedElements(CONTROL_SELECTOR).flatMap(control => {
    const role =
      control.getAttribute('role') ??
      (control.matches('input, textarea') ? 'textbox' : 'none');
    const label = control.getAttribute('aria-label') ?? control.innerText;
    const { offsetWidth: width, offsetHeight: height } = control;
    // A toast is above every sheet, and a native modal has its own window.
    const isBehindSheet =
      sheet &&
      !sheet.contains(control) &&
      control.closest('#root') &&
      !control.parentElement?.querySelector(':scope > [role="status"]');
    const problems = [
      !CONTROL_ROLES.includes(role) && 'has no control role',
      !READABLE_TEXT.test(label) && 'has no label',
      Math.min(width, height) < MIN_TARGET_SIZE && `is ${width}x${height}`,
      isBehindSheet && 'is reachable behind the open sheet',
    ];
    return problems
      .filter(Boolean)
      .map(problem => `${role} "${label.slice(0, 40)}" ${problem}`);
  });
}
