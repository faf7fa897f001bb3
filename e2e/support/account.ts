import { test as base } from './fixture';

export const test = base.extend<{
  /** Fills the fields by their labels, then presses the button, within the dialog if one is open. */
  submit: (button: string, fields?: Record<string, string>) => Promise<void>;
  /** From Devices to Account. */
  openAccount: () => Promise<void>;
}>({
  backend: 'server',

  submit: ({ page }, use) =>
    use(async (button, fields = {}) => {
      for (const [name, text] of Object.entries(fields)) {
        await page.getByRole('textbox', { name, exact: true }).fill(text);
      }
      await page.getByRole('button', { name: button, exact: true }).last().click();
    }),

  openAccount: ({ app }, use) =>
    use(async () => {
      await app.button(app.text('common:screen.Settings')).click();
      await app.row('@').click();
    }),
});
