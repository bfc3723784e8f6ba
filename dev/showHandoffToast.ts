const TOAST_DURATION_MS = 3000;

/** Shows what a phone would pass to another app. */
export function showHandoffToast(description: string): void {
  const toast = document.createElement('output');
  toast.dir = 'ltr';
  toast.textContent = `Preview: a phone would open ${description}`;
  toast.style.cssText =
    'position:fixed;inset:8px 8px auto;z-index:99999;padding:12px;border-radius:8px;' +
    'background:black;color:white;font:14px sans-serif;pointer-events:none';
  document.body.append(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}
